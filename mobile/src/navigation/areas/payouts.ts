import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/payouts')> {
  return import('../../screens/payouts');
}

export const payoutScreens = {
  MyMoney: {
    path: 'money',
    title: 'My money',
    component: loadLazily(importArea, 'MyMoneyScreen'),
    menu: { icon: Wallet, order: 45 },
  },
  Payouts: {
    path: 'hr/payouts',
    title: 'Payouts',
    component: loadLazily(importArea, 'PayoutsScreen'),
    access: 'hr',
    menu: { icon: Landmark, order: 150 },
  },
  PayoutRun: {
    path: 'payout-runs/:id',
    title: 'Payout run',
    component: loadLazily(importArea, 'PayoutRunScreen'),
    access: 'hr',
  },
  PayoutSettings: {
    path: 'payout-settings',
    title: 'Payout settings',
    component: loadLazily(importArea, 'PayoutSettingsScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
