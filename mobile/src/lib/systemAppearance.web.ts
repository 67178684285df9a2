import type { Language } from '@parvis/core/rules/language';
import type { ColorScheme } from '../theme';

/** Makes scroll bars and native inputs follow the theme, and tells screen readers the language. */
export function applySystemAppearance({
  theme,
  language,
}: {
  theme: ColorScheme | 'system';
  language: Language;
}): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}
