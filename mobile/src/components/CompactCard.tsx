import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionCard } from './SectionCard';
import { radius, space } from '../theme';

type Props = { children: ReactNode };

/** A card around one row that brings its own touch targets. */
export function CompactCard({ children }: Props): ReactNode {
  return <SectionCard style={styles.card}>{children}</SectionCard>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, paddingStart: 12, paddingEnd: space.sm, borderRadius: radius.md },
});
