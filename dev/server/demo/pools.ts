import type { Demo } from './people';

export async function seedPools(_demo: Demo): Promise<void> {}
