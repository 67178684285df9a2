import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import type { FieldProps } from '../../lib/forms';
import { radius, space } from '../../theme';
import { Column } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = FieldProps<boolean> & { disabled?: boolean };

/** The whole row is the control, since the platform's switch alone is under 44 points high. */
export function SwitchField({ label, hint, value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="mutedText">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.mutedText },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onPrimary },
  }),
);
