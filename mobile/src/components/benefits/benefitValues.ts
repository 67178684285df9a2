import type { Benefit, BenefitChanges } from '@parvis/core/api/benefits';
import { formatAmountInput, parseAmount } from '@parvis/core/rules/amounts';
import type { BenefitKind } from '@parvis/core/rules/benefits';
import type { Language } from '@parvis/core/rules/language';
import { pickChangedFields } from '../../lib/changedFields';

export type BenefitValues = {
  kind: BenefitKind;
  title: string;
  value: string;
  balance: string;
  hasEndDate: boolean;
  validUntil: string;
  details: string;
};

export function toBenefitValues(benefit: Benefit, language: Language): BenefitValues {
  const { kind, title, valueCents, balanceCents, validUntil, details, currency } = benefit;
  return {
    kind,
    title,
    value: valueCents === null ? '' : formatAmountInput(valueCents, currency, language),
    balance: balanceCents === null ? '' : formatAmountInput(balanceCents, currency, language),
    hasEndDate: validUntil !== null,
    validUntil: validUntil ?? '',
    details,
  };
}

export function toBenefitFields(values: BenefitValues, currency: string): Required<BenefitChanges> {
  return {
    title: values.title,
    valueCents: parseAmount(values.value, currency).cents,
    balanceCents: parseAmount(values.balance, currency).cents,
    validUntil: values.hasEndDate ? values.validUntil : null,
    details: values.details,
  };
}

/** Leaves out untouched fields, so an edit does not overwrite a balance that changed meanwhile. */
export function toBenefitChanges(values: BenefitValues, benefit: Benefit): BenefitChanges {
  return pickChangedFields(benefit, toBenefitFields(values, benefit.currency));
}
