import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../context/PreferencesContext';
import { useIsWide } from '../lib/layout';
import { MenuContext, type MenuEntry } from './menu';
import { Sidebar } from './Sidebar';
import { Toast } from './Toast';

type Props = {
  entries: MenuEntry[];
  onOpenEntry: (name: string) => void;
  children: ReactNode;
};

export function AppShell({ entries, onOpenEntry, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isSidebarOpen, setIsSidebarOpen] = useState(false);

  const menu = useMemo(
    () => ({
      entries,
      openSidebar: () => setIsSidebarOpen(true),
      openEntry(name: string) {
        setIsSidebarOpen(false);
        onOpenEntry(name);
      },
    }),
    [entries, onOpenEntry],
  );

  function closeSidebar(): void {
    setIsSidebarOpen(false);
  }

  // One KeyboardAvoidingView spans the window, so no screen has to know the header's height.
  return (
    <MenuContext value={menu}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.shell, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {isWide && <Sidebar />}
        <View role="main" style={styles.fill}>
          {children}
          <Toast />
        </View>
      </KeyboardAvoidingView>
      {isSidebarOpen && !isWide && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={t('Menu')}
          onRequestClose={closeSidebar}
        >
          <View style={styles.scrim}>
            <Sidebar onClose={closeSidebar} />
            <Pressable aria-hidden tabIndex={-1} onPress={closeSidebar} style={styles.fill} />
          </View>
        </Modal>
      )}
    </MenuContext>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    fill: { flex: 1 },
    scrim: { flex: 1, flexDirection: 'row', backgroundColor: colors.scrim },
  }),
);
