import type { ReactNode } from 'react';
import { i18n } from '../i18n';
import { TabScene } from '../layout/TabScene';
import type { TabDefinitions } from './screenDefinition';
import { ScreenHost } from './ScreenHost';

export type TabNavigatorProps = { tabs: TabDefinitions };

type TabScreenProps = {
  name: string;
  options: { title: string };
  children: (props: { route: { params?: object } }) => ReactNode;
};

export function listTabScreenProps(tabs: TabDefinitions): TabScreenProps[] {
  return Object.entries(tabs).map(([name, tab]) => ({
    name,
    options: { title: i18n.t(tab.title) },
    children: ({ route }) => (
      <TabScene>
        <ScreenHost screen={tab} params={route.params} />
      </TabScene>
    ),
  }));
}
