import type { ApprovalFlag } from '@parvis/core/rules/approvals';
import type { ExpenseCategory, LineFlag, PaymentMethod, RateSource } from '@parvis/core/rules/expenses';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Fuel from 'lucide-react-native/icons/fuel';
import Shapes from 'lucide-react-native/icons/shapes';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { TranslationKey } from '../i18n';

export const appearanceByCategory: Record<ExpenseCategory, { label: TranslationKey; icon: LucideIcon }> = {
  travel: { label: 'Travel', icon: TrainFront },
  meal: { label: 'Meal', icon: Utensils },
  lodging: { label: 'Lodging', icon: BedDouble },
  fuel: { label: 'Fuel', icon: Fuel },
  other: { label: 'Other', icon: Shapes },
};

export const labelByLineFlag: Record<LineFlag, TranslationKey> = {
  duplicate_receipt: 'Receipt used twice',
  duplicate_expense: 'Possible duplicate',
  unusual_rate: 'Unusual rate',
  unverified_rate: 'No rate to check against',
  matches_card_charge: 'Matches a company card payment',
  charge_differs: 'Card billed another amount',
  charge_reversed: 'Card payment reversed',
};

/** What the owner reads before submitting. The form explains the other flags beside their cause. */
export const warningByLineFlag: Partial<Record<LineFlag, TranslationKey>> = {
  duplicate_receipt:
    'Another expense has the same receipt. If both are submitted, reviewers will see this too.',
  duplicate_expense:
    'Another expense has the same date, merchant and amount. If both are submitted, reviewers will see this too.',
  matches_card_charge:
    'Your company card paid the same amount around this date. Your reviewers will see this too.',
};

export const labelByApprovalFlag: Record<ApprovalFlag, TranslationKey> = {
  own_manager_changed: 'Changed their own manager',
  own_salary_changed: 'Changed their own salary',
};

export const labelByRateSource: Record<RateSource, TranslationKey> = {
  card: 'Card rate',
  charged: 'Rate charged',
  reference: 'Reference rate',
};

export const labelByPaymentMethod: Record<PaymentMethod, TranslationKey> = {
  own: 'Own money',
  card: 'Company card',
};
