import type { BenefitKind } from '@parvis/core/rules/benefits';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Gift from 'lucide-react-native/icons/gift';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Utensils from 'lucide-react-native/icons/utensils';
import type { TranslationKey } from '../i18n';
import type { ColorName } from '../theme';

export const appearanceByBenefitKind: Record<
  BenefitKind,
  { label: TranslationKey; icon: LucideIcon; color: ColorName }
> = {
  agreement: { label: 'Agreement', icon: ScrollText, color: 'primaryText' },
  meal_voucher: { label: 'Meal vouchers', icon: Utensils, color: 'warning' },
  gift_voucher: { label: 'Gift voucher', icon: Gift, color: 'violet' },
  bonus: { label: 'Bonus', icon: Award, color: 'successText' },
  subsidy: { label: 'Subsidy', icon: PiggyBank, color: 'successText' },
  partner_deal: { label: 'Partner deal', icon: BadgePercent, color: 'primaryText' },
};
