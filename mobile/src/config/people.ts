import type { Role } from '@parvis/core/rules/people';
import type { TranslationKey } from '../i18n';

export const labelByRole: Record<Role, TranslationKey> = {
  employee: 'Employee',
  manager: 'Manager',
  hr: 'HR manager',
};
