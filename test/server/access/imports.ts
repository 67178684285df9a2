import type { AccessCases } from './accessCase';
import { peopleCases } from './people';

export const importCases: AccessCases = {
  ...peopleCases,
};
