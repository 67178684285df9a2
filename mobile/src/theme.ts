import type { TextStyle } from 'react-native';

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

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  eyebrow: { fontSize: 14, lineHeight: 20, fontWeight: '800' },
  paragraph: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  amount: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  greeting: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
} satisfies Record<string, TextStyle>;
