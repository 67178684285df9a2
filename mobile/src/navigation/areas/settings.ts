import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/settings')> {
  return import('../../screens/settings');
}

export const settingsScreens = {
  Settings: {
    path: 'hr/settings',
    title: 'Settings',
    component: loadLazily(() => import('../PageTabNavigator'), 'PageTabNavigator'),
    access: 'hr',
    menu: { icon: Settings, order: 190 },
    tabs: {
      GeneralSettings: {
        path: 'general',
        title: 'General',
        component: loadLazily(importArea, 'GeneralSettingsScreen'),
        icon: SlidersHorizontal,
      },
      Rates: {
        path: 'rates',
        title: 'Exchange rates',
        component: loadLazily(importArea, 'RatesScreen'),
        icon: ArrowLeftRight,
      },
    },
  },
} satisfies ScreenDefinitions;
