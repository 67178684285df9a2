import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import type { FieldProps } from '../../lib/forms';
import { radius } from '../../theme';
import { Row } from '../Flex';
import { Icon, type IconType } from '../Icon';
import type { Option } from '../SegmentedControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

type ChipProps = {
  label: string;
  icon?: IconType;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => void;
};

export function Chip({ label, icon, selected, role = 'radio', disabled, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selectedChip]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props<Value> = FieldProps<Value> & { options: (Option<Value> & { icon?: IconType })[] };

/** One choice among a few, all in view. */
export function ChoiceField<Value>({
  label,
  value,
  onChange,
  error,
  hint,
  options,
}: Props<Value>): ReactNode {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row role="radiogroup" aria-label={label} wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: 12,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  }),
);
