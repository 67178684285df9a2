import type { QuestionKind } from '@parvis/core/rules/surveys';
import type { TranslationKey } from '../i18n';

export const labelByQuestionKind: Record<QuestionKind, TranslationKey> = {
  single: 'Single choice',
  multi: 'Multiple choice',
  scale: 'Scale of 1 to 5',
  text: 'Free text',
};
