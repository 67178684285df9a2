import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useColors } from '../context/PreferencesContext';
import { radius, space } from '../theme';

const plotHeight = 140;
const columnWidth = 26;
// Keeps a very small value visible.
const minColumnHeight = 4;

/** `label` and `valueLabel` must be short. `description` gives both in full to a screen reader. */
export type ChartColumn = {
  label: string;
  value: number;
  valueLabel: string;
  description: string;
  onPress: () => void;
};

/** Scrolls sideways, starting from the last column, when the touch targets do not fit. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }): ReactNode {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const shape = { width: columnWidth, rx: radius.sm };
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      contentContainerStyle={styles.columns}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      {columns.map(({ label, value, valueLabel, description, onPress }, index) => {
        const height = value > 0 ? Math.max((value / maxValue) * plotHeight, minColumnHeight) : 0;
        return (
          <Touchable key={index} aria-label={description} onPress={onPress} style={styles.column}>
            <Text variant="captionStrong" color={value > 0 ? 'text' : 'mutedText'}>
              {valueLabel}
            </Text>
            <Svg aria-hidden width={columnWidth} height={plotHeight}>
              <Rect {...shape} height={plotHeight} fill={colors.track} />
              <Rect {...shape} y={plotHeight - height} height={height} fill={colors.primary} />
            </Svg>
            <Text variant="caption" color="mutedText">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 2,
    paddingBottom: space.xs,
    outlineOffset: -2,
  },
});
