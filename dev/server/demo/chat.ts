import type { Demo } from './people';

export async function seedChat(_demo: Demo): Promise<void> {}
