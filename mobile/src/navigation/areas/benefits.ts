import Gift from 'lucide-react-native/icons/gift';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/benefits')> {
  return import('../../screens/benefits');
}

export const benefitScreens = {
  Benefits: {
    path: 'benefits',
    title: 'Benefits',
    component: loadLazily(importArea, 'BenefitsScreen'),
    menu: { icon: Gift, order: 50, inTabBar: true },
  },
  Benefit: { path: 'benefits/:id', title: 'Benefit', component: loadLazily(importArea, 'BenefitScreen') },
  StaffBenefits: {
    path: 'hr/benefits',
    title: 'Staff benefits',
    component: loadLazily(importArea, 'StaffBenefitsScreen'),
    access: 'hr',
    menu: { icon: Gift, order: 140 },
  },
  NewBenefitGrant: {
    path: 'hr/benefits/new',
    title: 'Grant a benefit',
    component: loadLazily(importArea, 'NewGrantScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
