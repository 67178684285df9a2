import ChartColumn from 'lucide-react-native/icons/chart-column';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/insights')> {
  return import('../../screens/insights');
}

export const insightScreens = {
  Insights: {
    path: 'insights',
    title: 'Insights',
    component: loadLazily(importArea, 'InsightsScreen'),
    access: 'reviewer',
    menu: { icon: ChartColumn, order: 90 },
  },
  SpendingLines: {
    path: 'insights/expenses',
    title: 'Spending',
    component: loadLazily(importArea, 'SpendingLinesScreen'),
    access: 'reviewer',
  },
  ApprovedReports: {
    path: 'insights/approvals',
    title: 'Time to approval',
    component: loadLazily(importArea, 'ApprovedReportsScreen'),
    access: 'reviewer',
  },
  UnlinkedCharges: {
    path: 'insights/charges',
    title: 'Card charges with no expense',
    component: loadLazily(importArea, 'UnlinkedChargesScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
