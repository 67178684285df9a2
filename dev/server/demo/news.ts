import type { Demo } from './people';

export async function seedNews(_demo: Demo): Promise<void> {}
