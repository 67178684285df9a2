import Tag from 'lucide-react-native/icons/tag';
import { loadLazily, type ScreenDefinitions, type TabDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/deals')> {
  return import('../../screens/deals');
}

export const dealScreens = {
  Deal: { path: 'deals/:id', title: 'Deal', component: loadLazily(importArea, 'DealScreen') },
} satisfies ScreenDefinitions;

export const dealTabs = {
  Deals: { path: 'deals', title: 'Deals', icon: Tag, component: loadLazily(importArea, 'DealsScreen') },
} satisfies TabDefinitions;
