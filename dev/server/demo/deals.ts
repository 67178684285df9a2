import type { Demo } from './people';

export async function seedDeals(_demo: Demo): Promise<void> {}
