import HandCoins from 'lucide-react-native/icons/hand-coins';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/advances')> {
  return import('../../screens/advances');
}

export const advanceScreens = {
  Advances: {
    path: 'advance-requests',
    title: 'Loans and advances',
    component: loadLazily(importArea, 'AdvancesScreen'),
  },
  NewAdvance: {
    path: 'advance-requests/new',
    title: 'New request',
    component: loadLazily(importArea, 'NewAdvanceScreen'),
  },
  Advance: {
    path: 'advance-requests/:id',
    title: 'Loan or advance',
    component: loadLazily(importArea, 'AdvanceScreen'),
  },
  AdvanceQueue: {
    path: 'loan-requests',
    title: 'Loan requests',
    component: loadLazily(importArea, 'AdvanceQueueScreen'),
    access: 'reviewer',
    menu: { icon: HandCoins, order: 55 },
  },
} satisfies ScreenDefinitions;
