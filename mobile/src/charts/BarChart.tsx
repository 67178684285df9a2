import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useColors } from '../context/PreferencesContext';
import { useFormatters } from '../lib/formatters';
import { type ColorName, space } from '../theme';

const barHeight = 10;

/** `valueLabel` defaults to `value`, formatted as a number. */
type Bar = { label: string; value: number; valueLabel?: string; onPress?: () => void };

type BarRowProps = { bar: Bar; fraction: number; color: ColorName };

function BarRow({ bar, fraction, color }: BarRowProps): ReactNode {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { label, valueLabel = formatNumber(bar.value), onPress } = bar;
  const shape = { height: barHeight, rx: barHeight / 2 };
  const content = (
    <>
      <Row gap="md" align="flex-end">
        <Text color="secondaryText" grow>
          {label}
        </Text>
        <Text variant="strong">{valueLabel}</Text>
      </Row>
      <Svg aria-hidden width="100%" height={barHeight}>
        <Rect {...shape} width="100%" fill={colors.track} />
        {fraction > 0 && (
          <>
            {/* The round cap keeps a very small value visible. */}
            <Rect {...shape} width={barHeight} fill={colors[color]} />
            <Rect {...shape} width={`${(fraction * 100).toFixed(2)}%`} fill={colors[color]} />
          </>
        )}
      </Svg>
    </>
  );
  const rowProps = { 'aria-label': `${label}: ${valueLabel}`, style: styles.row };
  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="img">
      {content}
    </View>
  );
}

/** `maxValue` is the value of a full bar. It defaults to the largest value in `bars`. */
type Props = { bars: Bar[]; maxValue?: number; color?: ColorName };

export function BarChart({ bars, maxValue = 0, color = 'primary' }: Props): ReactNode {
  const fullValue = Math.max(maxValue, ...bars.map(({ value }) => value));
  return (
    <Column gap="xs">
      {bars.map((bar, index) => (
        <BarRow key={index} bar={bar} fraction={fullValue > 0 ? bar.value / fullValue : 0} color={color} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 6, paddingVertical: space.xs },
});
