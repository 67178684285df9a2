import CreditCard from 'lucide-react-native/icons/credit-card';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/cards')> {
  return import('../../screens/cards');
}

export const cardScreens = {
  Card: {
    path: 'card',
    title: 'Card',
    component: loadLazily(importArea, 'OwnCardScreen'),
    menu: { icon: CreditCard, order: 40, inTabBar: true },
  },
  HrCards: {
    path: 'hr/cards',
    title: 'Cards',
    component: loadLazily(importArea, 'CardTableScreen'),
    access: 'hr',
    menu: { icon: WalletCards, order: 130 },
  },
  HrCard: {
    path: 'hr/cards/:id',
    title: 'Company card',
    component: loadLazily(importArea, 'ManagedCardScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
