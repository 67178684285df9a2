import type { AdvanceType } from '@parvis/core/rules/advances';
import type { TranslationKey } from '../i18n';

export const labelByAdvanceType: Record<AdvanceType, TranslationKey> = {
  advance: 'Salary advance',
  loan: 'Loan',
};
