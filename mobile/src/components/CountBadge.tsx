import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { formatCount } from '../lib/formatters';
import { radius } from '../theme';
import { Text } from './Text';

type Props = { count: number; style?: StyleProp<ViewStyle> };

export function CountBadge({ count, style }: Props): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3} centered>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 4,
      paddingVertical: 1,
      borderRadius: radius.full,
      backgroundColor: colors.danger,
    },
  }),
);
