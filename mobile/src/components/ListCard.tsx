import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, useColors } from '../context/PreferencesContext';
import { radius, space, type Tone, toneColors } from '../theme';
import { Row } from './Flex';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  /** Draws a coloured start edge. */
  edgeTone?: Tone;
  /** These three sit outside the pressable area, so they can hold controls of their own. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
};

export function ListCard({ children, onPress, edgeTone, leading, trailing, footer }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bodyStyle = [
    styles.body,
    Boolean(leading) && styles.bodyAfterLeading,
    Boolean(trailing) && styles.bodyBeforeTrailing,
  ];
  return (
    <View style={styles.card}>
      {edgeTone && <View style={[styles.edge, { backgroundColor: colors[toneColors[edgeTone].solid] }]} />}
      <Row gap="none">
        {leading}
        {onPress ? (
          <Touchable onPress={onPress} style={bodyStyle}>
            {children}
          </Touchable>
        ) : (
          <View style={bodyStyle}>{children}</View>
        )}
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    edge: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 4 },
    body: { flex: 1, gap: space.sm, padding: space.md, outlineOffset: -2 },
    bodyAfterLeading: { paddingStart: 0 },
    bodyBeforeTrailing: { paddingEnd: 0 },
    trailing: { alignSelf: 'flex-start', paddingTop: space.sm },
    footer: { paddingHorizontal: space.md, paddingBottom: space.md },
  }),
);
