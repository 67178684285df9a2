import { type Language, localeByLanguage } from '@parvis/core/rules/language';

/** Formats `count` as a whole percentage of `total`. */
export function formatShare(count: number, total: number, language: Language): string {
  return (total > 0 ? count / total : 0).toLocaleString(localeByLanguage[language], { style: 'percent' });
}
