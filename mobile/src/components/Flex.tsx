import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { scaleWithText, space } from '../theme';

type Props = ViewProps & {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  grow?: boolean;
  /** Grows, but keeps a readable width: in a wrapping row, what follows moves to the next line. */
  reflow?: boolean;
};

function toViewProps({ gap = 'md', align, justify, grow, reflow, style, ...props }: Props): ViewProps {
  const layout = [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify]];
  return { ...props, style: [layout, grow && flexStyles.grow, reflow && flexStyles.reflow, style] };
}

export function Column(props: Props): ReactNode {
  return <View {...toViewProps(props)} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return <View {...toViewProps({ ...props, gap, align, style: [styles.row, wrap && styles.wrap, style] })} />;
}

// On the web a registered style is compiled once, and an inline one on each render.
const gapStyles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
});

const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export const flexStyles = StyleSheet.create({
  grow: { flex: 1 },
  reflow: { flex: 1, minWidth: scaleWithText(90) },
});
