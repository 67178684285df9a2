import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStyleHook } from '../context/PreferencesContext';
import { useToastMessage } from '../context/ToastContext';
import { radius, space } from '../theme';

// Clears the tab bar and a pinned footer.
const bottomOffset = 150;

export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToastMessage();
  if (message === null) return null;
  return (
    <Row role="status" style={[styles.toast, { bottom: insets.bottom + bottomOffset }]}>
      <Icon icon={CircleCheck} color="surface" size={18} />
      <Text variant="label" color="surface">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '90%',
      paddingHorizontal: space.md,
      paddingVertical: 12,
      borderRadius: radius.lg,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
  }),
);
