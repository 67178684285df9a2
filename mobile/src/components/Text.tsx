import type { ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { type ColorName, typography } from '../theme';
import { flexStyles } from './Flex';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  grow?: boolean;
  reflow?: boolean;
};

/** react-native-web ignores `maxFontSizeMultiplier`, so this limits the unit of the theme's font sizes. */
function getScaleLimitStyle(maxScale: number | null | undefined): object | null {
  return Platform.OS === 'web' && maxScale ? { '--text-unit': `min(1rem, ${16 * maxScale}px)` } : null;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
  reflow,
  style,
  ...props
}: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        colorStyles[color],
        styles.shrink,
        centered && styles.centered,
        grow && flexStyles.grow,
        reflow && flexStyles.reflow,
        getScaleLimitStyle(props.maxFontSizeMultiplier),
        style,
      ]}
    />
  );
}

const useColorStyles = createStyleHook((colors) =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))),
);

const styles = StyleSheet.create({
  ...typography,
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
