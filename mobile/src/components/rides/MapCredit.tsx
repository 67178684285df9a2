import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import { applyOpacity, radius, space } from '../../theme';
import { Text } from '../Text';

type Props = { text?: string };

export function MapCredit({ text = '© GeoNames, CC BY 4.0' }: Props): ReactNode {
  return (
    <Text color="secondaryText" style={useStyles().credit}>
      {text}
    </Text>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    credit: {
      position: 'absolute',
      end: 0,
      bottom: 0,
      maxWidth: '65%',
      paddingHorizontal: space.sm,
      borderTopStartRadius: radius.sm,
      backgroundColor: applyOpacity(colors.surface, 0.85),
      fontSize: 10,
      lineHeight: 16,
    },
  }),
);
