import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar, type Actions } from '../components/ActionBar';
import { createStyleHook } from '../context/PreferencesContext';
import { useBottomInset } from '../layout/bottomInset';
import { sizes, space } from '../theme';
import { useIsWide } from '../lib/layout';

type Props = { actions: Actions; wide?: boolean };

/** Pins `actions` below the content. With none, it only keeps the content clear of the home bar. */
export function PageFooter({ actions, wide }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const paddingBottom = useBottomInset();
  if (!actions.some(Boolean)) return <View style={{ paddingBottom }} />;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[pageStyles.column, wide && pageStyles.wideColumn, styles.actions]}>
        <ActionBar actions={actions} alignEnd={isWide} />
      </View>
    </View>
  );
}

export const pageStyles = StyleSheet.create({
  page: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.content, padding: space.md },
  wideColumn: { maxWidth: sizes.wideContent },
});

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    actions: { paddingVertical: 12 },
  }),
);
