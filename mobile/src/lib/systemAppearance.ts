import type { Language } from '@parvis/core/rules/language';
import { Appearance } from 'react-native';
import type { ColorScheme } from '../theme';

/** Makes system controls, such as the keyboard and the date picker, follow the chosen theme. */
export function applySystemAppearance({
  theme,
}: {
  theme: ColorScheme | 'system';
  language: Language;
}): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
