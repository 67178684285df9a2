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

export const labelByRateSource: Record<RateSource, TranslationKey> = {
  card: 'Card rate',
  charged: 'Rate charged',
  reference: 'Reference rate',
};

export const labelByPaymentMethod: Record<PaymentMethod, TranslationKey> = {
  own: 'Own money',
  card: 'Company card',
};
