import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  children?: ReactNode;
};

/** `label` is for screen readers; `children` is what is shown beside the box. */
export function Checkbox({ label, value, onChange, disabled, children }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon icon={value ? SquareCheckBig : Square} color={value ? 'primaryText' : 'mutedText'} size={22} />
      {children}
    </Touchable>
  );
}

export function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
});
