import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../context/PreferencesContext';
import { radius, space } from '../theme';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Set when `children` holds a virtualized list, which must not sit inside a scroll view. */
  hasList?: boolean;
};

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, children, footer, hasList }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" grow>
              {title}
            </Text>
            <IconButton icon={X} label={t('Close')} onPress={onClose} />
          </Row>
          {hasList ? (
            <View style={[styles.body, styles.listBody]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.md,
      backgroundColor: colors.scrim,
    },
    dialog: {
      zIndex: 1,
      flexShrink: 1,
      width: '100%',
      maxWidth: 480,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    header: { padding: space.xs, paddingStart: space.md, borderBottomWidth: 1, borderColor: colors.border },
    body: { gap: space.md, padding: space.md },
    listBody: { flexShrink: 1, height: 460 },
    footer: { padding: space.md, paddingTop: space.sm },
  }),
);
