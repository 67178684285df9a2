import type { Demo } from './people';

export async function seedRides(_demo: Demo): Promise<void> {}
