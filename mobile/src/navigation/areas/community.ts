import UsersRound from 'lucide-react-native/icons/users-round';
import { HubNavigator } from '../HubNavigator';
import type { ScreenDefinitions } from '../screenDefinition';
import { chatTabs } from './chat';
import { dealTabs } from './deals';
import { poolTabs } from './pools';
import { rideTabs } from './rides';

export const communityScreens = {
  Community: {
    path: 'community',
    title: 'Community',
    component: HubNavigator,
    tabs: { ...chatTabs, ...poolTabs, ...dealTabs, ...rideTabs },
    menu: { icon: UsersRound, order: 20, inTabBar: true },
  },
} satisfies ScreenDefinitions;
