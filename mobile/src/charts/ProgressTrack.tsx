import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { type ColorName, radius } from '../theme';

type Props = { label: string; fraction: number; color?: ColorName };

export function ProgressTrack({ label, fraction, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});
