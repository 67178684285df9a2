import type { Language } from '@parvis/core/rules/language';

/** Each language is named in itself, so these are not translated. */
export const nameByLanguage: Record<Language, string> = { en: 'English', fr: 'Français' };
