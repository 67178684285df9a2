import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, radius } from '../theme';
import { Icon, type IconType } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconType;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  children?: ReactNode;
};

export function IconButton({ icon, label, onPress, color, disabled, children }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon icon={icon} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
});
