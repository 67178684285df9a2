import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { useIsWide } from '../lib/layout';
import { type ColorName, radius, scaleWithText } from '../theme';
import { Column } from './Flex';
import { type IconType, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { icon: IconType; color: ColorName; label: string; value: string; onPress: () => void };

/** Place tiles in a wrapping `Row`: they fit two to a row on a phone and four on a wide screen. */
export function Tile({ icon, color, label, value, onPress }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <IconWell icon={icon} color={color} />
      <Column gap="none" grow>
        <Text variant="caption" color="mutedText">
          {label}
        </Text>
        <Text variant={isWide || value.length <= 6 ? 'heading' : 'title'}>{value}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      alignItems: 'center',
      flexBasis: '45%',
      minWidth: scaleWithText(140),
      flexGrow: 1,
      gap: 10,
      paddingHorizontal: 10,
      paddingVertical: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    wideTile: { flexBasis: '22%', gap: 14, paddingHorizontal: 16 },
  }),
);
