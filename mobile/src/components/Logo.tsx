import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../context/PreferencesContext';

type Props = { size: number };

/** A doorway above the steps of the square. `assets/logo.svg` holds the same drawing for the icons. */
export function Logo({ size }: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-1 2 66 66" aria-hidden>
      <Circle cx={32} cy={35} r={33} fill={colors.primary} />
      <Path
        d="M21 38V26a11 11 0 0 1 22 0v12h-6V26a5 5 0 0 0-10 0v12zM19 41h26l2 4H17zM15.5 47.5h33l2.5 5H13z"
        fill={colors.onPrimary}
      />
    </Svg>
  );
}
