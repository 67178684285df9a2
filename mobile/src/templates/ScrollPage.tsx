import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Actions } from '../components/ActionBar';
import { Column } from '../components/Flex';
import { PullToRefresh } from '../components/PullToRefresh';
import { PageFooter, pageStyles } from './PageFooter';

export type ScrollPageProps = {
  children: ReactNode;
  actions?: Actions;
  onRefresh?: () => unknown;
  wide?: boolean;
};

/** A centred, scrolling column of cards above a pinned footer. */
export function ScrollPage({ children, actions = [], onRefresh, wide }: ScrollPageProps): ReactNode {
  return (
    <View style={pageStyles.page}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        <Column style={[pageStyles.column, wide && pageStyles.wideColumn]}>{children}</Column>
      </ScrollView>
      <PageFooter actions={actions} wide={wide} />
    </View>
  );
}
