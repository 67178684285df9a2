import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { applyOpacity, radius, type Tone, toneColors } from '../theme';
import { Text } from './Text';

type Props = { label: string; tone?: Tone };

export function Pill({ label, tone = 'neutral' }: Props): ReactNode {
  const colors = useColors();
  const { fill, solid, text } = toneColors[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: colors[fill], borderColor: applyOpacity(colors[solid], 0.3) }]}
    >
      <Text variant="captionStrong" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, borderWidth: 1, borderRadius: radius.lg, paddingHorizontal: 10, paddingVertical: 3 },
});
