import type { ReactNode } from 'react';
import { TabScene } from '../layout/TabScene';
import type { ScreenDefinition, TabDefinitions } from './screenDefinition';
import { ScreenHost } from './ScreenHost';

export type TabNavigatorProps = { tabs: TabDefinitions };

type TabScreenProps = {
  options: { title: string };
  children: (props: { route: { params?: object } }) => ReactNode;
};

export function getTabScreenProps(screen: ScreenDefinition, title: string): TabScreenProps {
  return {
    options: { title },
    children: ({ route }) => (
      <TabScene>
        <ScreenHost screen={screen} params={route.params} />
      </TabScene>
    ),
  };
}
