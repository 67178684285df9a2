import type { BenefitKind } from '../rules/benefits';
import type { ErrorCatalog, NotificationCatalog, Translations } from './format';

export const benefitErrors = {
  benefit_balance_required: {
    en: 'Meal vouchers need a balance',
    fr: 'Les titres-restaurant doivent avoir un solde',
  },
  benefit_already_expired: {
    en: 'Choose today or a later date',
    fr: 'Choisissez aujourd’hui ou une date ultérieure',
  },
  benefit_no_recipient: {
    en: 'No active employee would receive this benefit',
    fr: 'Aucun salarié actif ne recevrait cet avantage',
  },
} satisfies ErrorCatalog;

export const benefitNotifications = {
  benefit_granted: {
    en: 'You have a new benefit: {{title}}',
    fr: 'Vous avez un nouvel avantage : {{title}}',
  },
} satisfies NotificationCatalog;

export const defaultTitleByBenefitKind: Record<BenefitKind, Translations> = {
  agreement: { en: 'Agreement', fr: 'Accord' },
  meal_voucher: { en: 'Meal vouchers', fr: 'Titres-restaurant' },
  gift_voucher: { en: 'Gift voucher', fr: 'Chèque cadeau' },
  bonus: { en: 'Bonus', fr: 'Prime' },
  subsidy: { en: 'Subsidy', fr: 'Subvention' },
  partner_deal: { en: 'Partner deal', fr: 'Offre partenaire' },
};
