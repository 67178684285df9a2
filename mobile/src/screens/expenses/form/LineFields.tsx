import { parseAmount, validateAmount, validateOptionalAmount } from '@parvis/core/rules/amounts';
import {
  expenseCategories,
  type LineConversion,
  paymentMethods,
  validateExpenseDate,
  validateLineLimit,
  validatePositiveAmount,
  validateVat,
} from '@parvis/core/rules/expenses';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { limits } from '@parvis/core/rules/limits';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../../components/fields/AmountField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Column, Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { Text } from '../../../components/Text';
import {
  appearanceByCategory,
  labelByLineFlag,
  labelByPaymentMethod,
  labelByRateSource,
} from '../../../config/expenses';
import { useCompanyToday, useProfile } from '../../../context/ProfileContext';
import { useFormatters } from '../../../lib/formatters';
import { useField } from '../../../lib/forms';
import { useOwnCard } from '../../../services/cards';
import type { LineValues } from './lineValues';
import { usePrefilledField } from './prefill';
import { scaleWithText } from '../../../theme';
import { useCurrencyOptions } from '../../../components/fields/currencyOptions';

function ConversionNotice({
  conversion,
  currency,
}: {
  conversion: LineConversion;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatNumber } = useFormatters();
  const { convertedCents, rate, rateSource, rateFlag } = conversion;
  if (!convertedCents || !rateSource) return null;
  const rateLabel = t(rateFlag ? labelByLineFlag[rateFlag] : labelByRateSource[rateSource]);
  return (
    <Notice
      tone={rateFlag ? 'warning' : 'primary'}
      title={t('Counts as {{amount}}', { amount: formatMoney(convertedCents, company.currency) })}
      message={`${rateLabel} · 1 ${company.currency} = ${formatNumber(Number(rate))} ${currency}`}
    />
  );
}

type Props = { form: UseFormReturn<LineValues>; conversion: LineConversion; chargeOffer: ReactNode };

export function LineFields({ form, conversion, chargeOffer }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const today = useCompanyToday();
  const currencyOptions = useCurrencyOptions();
  const isCardholder = Boolean(useOwnCard().data?.card);

  const merchant = usePrefilledField(form, 'merchant', (text) =>
    validateRequiredText(text, limits.nameLength),
  );
  const amount = usePrefilledField(
    form,
    'amount',
    (text, values) =>
      validateAmount(text, values.currency, validatePositiveAmount) ??
      validateLineLimit(conversion.convertedCents, company),
  );
  const currency = usePrefilledField(form, 'currency');
  const isForeign = currency.value !== company.currency;
  const charged = useField(form, 'charged', (text) =>
    isForeign ? validateOptionalAmount(text, company.currency, validatePositiveAmount) : null,
  );
  const date = usePrefilledField(
    form,
    'date',
    (value) => validatePlainDate(value) ?? validateExpenseDate(value, today),
  );
  const category = usePrefilledField(form, 'category');
  const paidWith = useField(form, 'paidWith');
  const isLinked = useField(form, 'cardTransactionId').value !== null;
  const vat = usePrefilledField(form, 'vat', (text, values) =>
    validateOptionalAmount(text, values.currency, (cents) =>
      validateVat(cents, parseAmount(values.amount, values.currency).cents ?? Infinity),
    ),
  );
  const note = useField(form, 'note', (text) => validateLength(text, limits.noteLength));

  const categoryOptions = expenseCategories.map((value) => ({
    value,
    label: t(appearanceByCategory[value].label),
    icon: appearanceByCategory[value].icon,
  }));
  const chargedHint = conversion.rateSource
    ? t('Optional. Enter it to be repaid exactly what your bank charged.')
    : t('No exchange rate is known for this date, so this is needed to submit.');
  return (
    <SectionCard>
      <TextField {...merchant} label={t('Merchant')} autoCapitalize="words" />
      {isLinked ? (
        <TextField
          {...amount}
          readOnly
          icon={Lock}
          label={t('Amount')}
          hint={t('Paid by company card, so it is not repaid to you.')}
          trailing={
            <View>
              <Text color="mutedText">{currency.value}</Text>
            </View>
          }
        />
      ) : (
        <Row align="flex-start" wrap>
          <Column reflow>
            <AmountField {...amount} label={t('Amount')} />
          </Column>
          <View style={styles.currency}>
            <SelectField {...currency} label={t('Currency')} options={currencyOptions} />
          </View>
        </Row>
      )}
      {isCardholder && chargeOffer}
      <ConversionNotice conversion={conversion} currency={currency.value} />
      {isForeign && !isLinked && (
        <AmountField
          {...charged}
          label={t('Amount charged')}
          currency={company.currency}
          hint={chargedHint}
        />
      )}
      {(isCardholder || paidWith.value === 'card') && !isLinked && (
        <ChoiceField
          {...paidWith}
          label={t('Paid with')}
          hint={
            paidWith.value === 'card' ? t('Paid by company card, so it is not repaid to you.') : undefined
          }
          options={paymentMethods.map((value) => ({ value, label: t(labelByPaymentMethod[value]) }))}
        />
      )}
      <DateField {...date} label={t('Date')} />
      <ChoiceField {...category} label={t('Category')} options={categoryOptions} />
      <AmountField {...vat} label={t('VAT included (optional)')} currency={currency.value} />
      <TextField {...note} label={t('Note (optional)')} lineCount={2} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  currency: { width: '36%', minWidth: scaleWithText(80), maxWidth: 160 },
});
