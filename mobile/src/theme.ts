import { PixelRatio, Platform, type TextStyle } from 'react-native';

const lightPalette = {
  primary: '#375DFB',
  primaryFill: '#EBF1FF',
  primaryText: '#375DFB',
  onPrimary: '#FFFFFF',
  background: '#F6F8FA',
  surface: '#FFFFFF',
  border: '#E2E4E9',
  track: '#EBEDF1',
  text: '#111827',
  secondaryText: '#4B5563',
  mutedText: '#666D7A',
  success: '#38C793',
  successFill: '#E7F8ED',
  successText: '#1F7A3F',
  danger: '#DF1C41',
  dangerFill: '#FEE2E5',
  dangerText: '#B42318',
  warning: '#F17B2C',
  warningFill: '#FFF7E6',
  warningText: '#8F5B10',
  violet: '#7E3AF2',
  scrim: '#00000080',
  shadow: '#0000000A',
  black: '#000000',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  primaryFill: '#1A223A',
  primaryText: '#93B4FF',
  background: '#161922',
  surface: '#20232D',
  border: '#31353F',
  track: '#2A2E38',
  text: '#F9FAFB',
  secondaryText: '#CDD0D5',
  mutedText: '#9CA3AF',
  success: '#2D9F75',
  successFill: '#1A3A2E',
  successText: '#4ADE80',
  dangerFill: '#3A1A22',
  dangerText: '#F87171',
  warningFill: '#3A2E1A',
  warningText: '#FBBD7B',
  violet: '#AC94FA',
};

export const palettes = { light: lightPalette, dark: darkPalette };
export type ColorScheme = keyof typeof palettes;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { solid: ColorName; fill: ColorName; text: ColorName }> = {
  neutral: { solid: 'mutedText', fill: 'background', text: 'secondaryText' },
  primary: { solid: 'primary', fill: 'primaryFill', text: 'primaryText' },
  success: { solid: 'success', fill: 'successFill', text: 'successText' },
  warning: { solid: 'warning', fill: 'warningFill', text: 'warningText' },
  danger: { solid: 'danger', fill: 'dangerFill', text: 'dangerText' },
};

/** `color` must have the form `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const space = { xs: 4, sm: 8, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const radius = { xs: 4, sm: 6, md: 8, lg: 12, xl: 16, full: 9999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  sidebar: 280,
  content: 800,
  wideContent: 1120,
  wideBreakpoint: 1024,
} as const;

/** Makes a font size follow the browser's setting, as it follows a phone's. The web accepts any CSS length. */
function toFontSize(points: number): number {
  return Platform.OS === 'web'
    ? (`calc(${points / 16} * var(--text-unit, 1rem))` as unknown as number)
    : points;
}

/** Returns a width or a height that grows with the user's text size. */
export function scaleWithText(points: number): number {
  return Platform.OS === 'web' ? toFontSize(points) : points * PixelRatio.getFontScale();
}

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return { fontSize: toFontSize(fontSize), lineHeight: toFontSize(lineHeight), fontWeight };
}

export const typography = {
  caption: createTextStyle(12, 16, '500'),
  captionStrong: createTextStyle(12, 16, '600'),
  body: createTextStyle(14, 20, '400'),
  label: createTextStyle(14, 20, '500'),
  strong: createTextStyle(14, 20, '600'),
  eyebrow: createTextStyle(14, 20, '800'),
  paragraph: createTextStyle(16, 24, '400'),
  title: createTextStyle(16, 22, '700'),
  section: createTextStyle(18, 24, '600'),
  amount: createTextStyle(18, 24, '700'),
  heading: createTextStyle(20, 26, '700'),
  greeting: createTextStyle(24, 30, '700'),
  display: createTextStyle(30, 38, '700'),
};
