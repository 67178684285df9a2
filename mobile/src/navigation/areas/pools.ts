import Gift from 'lucide-react-native/icons/gift';
import { loadLazily, type ScreenDefinitions, type TabDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/pools')> {
  return import('../../screens/pools');
}

export const poolScreens = {
  NewPool: { path: 'pools/new', title: 'Start a pool', component: loadLazily(importArea, 'NewPoolScreen') },
  Pool: { path: 'pools/:id', title: 'Pool', component: loadLazily(importArea, 'PoolScreen') },
  EditPool: {
    path: 'pools/:id/edit',
    title: 'Edit pool',
    component: loadLazily(importArea, 'EditPoolScreen'),
  },
} satisfies ScreenDefinitions;

export const poolTabs = {
  Pools: { path: 'pools', title: 'Pools', icon: Gift, component: loadLazily(importArea, 'PoolsScreen') },
} satisfies TabDefinitions;
