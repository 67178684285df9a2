import type { Demo } from './people';

export async function seedPayouts(_demo: Demo): Promise<void> {}
