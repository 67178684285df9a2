import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useColors } from '../context/PreferencesContext';
import { useFormatters } from '../lib/formatters';
import { type ColorName, radius, space } from '../theme';

const diameter = 160;
const ringWidth = 18;
const ringRadius = (diameter - ringWidth) / 2;
const circumference = 2 * Math.PI * ringRadius;
const sliceGap = 2;
const defaultColors: ColorName[] = ['primary', 'violet', 'warning', 'success', 'danger'];

/** `valueLabel` defaults to `value`, formatted as a number. `onPress` makes the legend row a button. */
type Slice = {
  label: string;
  value: number;
  valueLabel?: string;
  color?: ColorName;
  onPress?: () => void;
};

type ColoredSlice = Slice & { color: ColorName };

function sumValues(slices: Slice[]): number {
  return slices.reduce((sum, { value }) => sum + value, 0);
}

function Ring({ slices }: { slices: ColoredSlice[] }): ReactNode {
  const colors = useColors();
  const drawnSlices = slices.filter(({ value }) => value > 0);
  const lengthPerUnit = circumference / sumValues(drawnSlices);
  const gapLength = drawnSlices.length > 1 ? sliceGap : 0;
  const center = diameter / 2;
  const shape = { cx: center, cy: center, r: ringRadius, fill: 'none', strokeWidth: ringWidth };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        {drawnSlices.length === 0 && <Circle {...shape} stroke={colors.track} />}
        {drawnSlices.map(({ value, color }, index) => (
          <Circle
            {...shape}
            key={index}
            stroke={colors[color]}
            strokeDasharray={[Math.max(value * lengthPerUnit - gapLength, 1), circumference]}
            strokeDashoffset={-sumValues(drawnSlices.slice(0, index)) * lengthPerUnit}
          />
        ))}
      </Svg>
    </View>
  );
}

function LegendRow({ slice }: { slice: ColoredSlice }): ReactNode {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { label, valueLabel = formatNumber(slice.value), color, onPress } = slice;
  const content = (
    <>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text color="secondaryText" grow>
        {label}
      </Text>
      <Text variant="strong">{valueLabel}</Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${label}: ${valueLabel}`} onPress={onPress} style={styles.legendRow}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.legendRow}>
      {content}
    </View>
  );
}

/** `totalLabel` is shown in the centre, above `caption`. It defaults to the sum of the values. */
type Props = { slices: Slice[]; totalLabel?: string; caption?: string };

export function DonutChart({ slices, totalLabel, caption }: Props): ReactNode {
  const { formatNumber } = useFormatters();
  const coloredSlices = slices.map((slice, index) => ({
    ...slice,
    color: slice.color ?? defaultColors[index] ?? 'mutedText',
  }));
  const centerText = totalLabel ?? formatNumber(sumValues(slices));
  return (
    <Row gap="lg" justify="center" wrap>
      <View accessible style={styles.donut}>
        <Ring slices={coloredSlices} />
        <Text variant={centerText.length > 8 ? 'strong' : 'heading'} centered maxFontSizeMultiplier={1.3}>
          {centerText}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="mutedText" centered maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        )}
      </View>
      <Column gap="none" style={styles.legend}>
        {coloredSlices.map((slice, index) => (
          <LegendRow key={index} slice={slice} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  donut: { justifyContent: 'center', width: diameter, height: diameter, padding: ringWidth + space.xs },
  // An SVG circle starts at three o'clock; the first slice starts at twelve.
  ring: { position: 'absolute', top: 0, start: 0, transform: [{ rotate: '-90deg' }] },
  legend: { flexBasis: 220, flexGrow: 1, flexShrink: 1 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
});
