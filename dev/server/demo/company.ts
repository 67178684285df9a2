import type { Demo } from './people';

export async function seedCompany(_demo: Demo): Promise<void> {}
