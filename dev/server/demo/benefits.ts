import type { Demo } from './people';

export async function seedBenefits(_demo: Demo): Promise<void> {}
