import type { Demo } from './people';

export async function seedCards(_demo: Demo): Promise<void> {}
