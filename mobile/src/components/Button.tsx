import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { createStyleHook, useColors } from '../context/PreferencesContext';
import { type ColorName, radius, space } from '../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const labelColorByVariant: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'dangerText',
  link: 'primaryText',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: IconType;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  busy = false,
  disabled = false,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = labelColorByVariant[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], size === 'large' && styles.large, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      maxWidth: '100%',
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.md,
    },
    large: { minHeight: 52 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.dangerFill },
    link: { paddingHorizontal: space.xs },
  }),
);
