import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { type ColorName, typography } from '../theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  grow?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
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
        grow && styles.grow,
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
  shrink: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
