import type { Demo } from './people';

export async function seedSurveys(_demo: Demo): Promise<void> {}
