import type { Demo } from './people';

export async function seedAdvances(_demo: Demo): Promise<void> {}
