import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { applyOpacity, type ColorName, radius } from '../theme';

export type IconType = LucideIcon;

type Props = { icon: IconType; color?: ColorName; size?: number };

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'secondaryText',
  size = 20,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

export function IconWell({ icon, color = 'primaryText', size = 44 }: Props): ReactNode {
  const backgroundColor = applyOpacity(useColors()[color], 0.09);
  return (
    <View style={[styles.well, { backgroundColor, width: size, height: size }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
});
