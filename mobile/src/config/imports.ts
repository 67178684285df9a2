import type { ImportField, ImportKind, ImportOutcome } from '@parvis/core/rules/imports';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Contact from 'lucide-react-native/icons/contact';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import type { LucideIcon } from 'lucide-react-native';
import type { TranslationKey } from '../i18n';
import type { ColorName, Tone } from '../theme';

type ImportKindConfig = {
  title: TranslationKey;
  summary: TranslationKey;
  help: TranslationKey;
  icon: LucideIcon;
  color: ColorName;
};

export const configByImportKind: Record<ImportKind, ImportKindConfig> = {
  people: {
    title: 'People',
    summary: 'Names, managers, departments and salaries',
    help: 'People are matched by employee number, else by e-mail. An empty cell changes nothing, and nobody is removed by being left out.',
    icon: Contact,
    color: 'primaryText',
  },
  benefits: {
    title: 'Benefit balances',
    summary: 'Meal vouchers, gift vouchers and other balances',
    help: 'Each row sets one person’s balance. People are matched by employee number or e-mail.',
    icon: Gift,
    color: 'violet',
  },
  'card-transactions': {
    title: 'Card statements',
    summary: 'Purchases and refunds, as your bank exports them',
    help: 'Pending payments are skipped, and a payment that was already imported is not added again.',
    icon: CreditCard,
    color: 'warning',
  },
  rates: {
    title: 'Exchange rates',
    summary: 'The European Central Bank’s file, or your own',
    help: 'Each rate is the value of 1 euro. The European Central Bank’s daily and historical CSV files work once unzipped.',
    icon: ArrowLeftRight,
    color: 'success',
  },
};

export const labelByImportField: Record<ImportField, TranslationKey> = {
  email: 'Work e-mail',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  employeeNumber: 'Employee number',
  role: 'Role',
  department: 'Department',
  manager: 'Reports to',
  phone: 'Phone',
  salary: 'Monthly net salary',
  benefitKind: 'Kind of benefit',
  title: 'Title',
  balance: 'Balance',
  validUntil: 'Valid until',
  currency: 'Currency',
  date: 'Date',
  merchant: 'Merchant',
  details: 'Text when there is no merchant',
  amount: 'Amount',
  debit: 'Amount spent',
  credit: 'Amount received',
  direction: 'Debit or credit',
  originalAmount: 'Original amount',
  originalCurrency: 'Original currency',
  status: 'Status',
  card: 'Card number',
  rate: 'Value of 1 euro',
};

export const configByImportOutcome: Record<ImportOutcome, { label: TranslationKey; tone: Tone }> = {
  refused: { label: 'Refused rows', tone: 'danger' },
  created: { label: 'New rows', tone: 'success' },
  changed: { label: 'Changed rows', tone: 'primary' },
  skipped: { label: 'Skipped rows', tone: 'warning' },
  unchanged: { label: 'Unchanged rows', tone: 'neutral' },
};
