import { expenseCases } from './expenses';
import { foundationCases } from './foundation';

export const accessCases = {
  ...foundationCases,
  ...expenseCases,
};
