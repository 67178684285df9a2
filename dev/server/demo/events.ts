import type { Demo } from './people';

export async function seedEvents(_demo: Demo): Promise<void> {}
