import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/expenses')> {
  return import('../../screens/expenses');
}

export const expenseScreens = {
  Expenses: {
    path: 'expenses',
    title: 'Expenses',
    component: loadLazily(importArea, 'ExpensesScreen'),
    menu: { icon: ReceiptText, order: 30, inTabBar: true },
  },
  Approvals: {
    path: 'approvals',
    title: 'Approvals',
    component: loadLazily(importArea, 'ReportQueueScreen'),
    access: 'reviewer',
    menu: { icon: ClipboardCheck, order: 35 },
  },
  NewExpense: {
    path: 'expenses/new',
    title: 'New expense',
    component: loadLazily(importArea, 'NewLineScreen'),
  },
  NewMileage: {
    path: 'expenses/new-mileage',
    title: 'New expense',
    component: loadLazily(importArea, 'NewMileageScreen'),
  },
  UnfiledReceipt: {
    path: 'unfiled-receipts/:id',
    title: 'New expense',
    component: loadLazily(importArea, 'UnfiledReceiptScreen'),
  },
  ReportReview: {
    path: 'approvals/review',
    title: 'Quick review',
    component: loadLazily(importArea, 'ReportReviewScreen'),
    access: 'reviewer',
  },
  ExpenseLine: {
    path: 'expense-lines/:id',
    title: 'Expense',
    component: loadLazily(importArea, 'LineScreen'),
  },
  CardTransaction: {
    path: 'card-transactions/:id',
    title: 'Card payment',
    component: loadLazily(importArea, 'CardTransactionScreen'),
  },
  ExpenseReport: {
    path: 'expense-reports/:id',
    title: 'Expense report',
    component: loadLazily(importArea, 'ReportScreen'),
  },
} satisfies ScreenDefinitions;
