import { validatePlainDate } from '@parvis/core/rules/dates';
import { validateExpenseDate, validateLineLimit, validatePositiveAmount } from '@parvis/core/rules/expenses';
import { limits } from '@parvis/core/rules/limits';
import {
  getMileageFields,
  maxTripLabelLength,
  type Trip,
  validateDistance,
} from '@parvis/core/rules/mileage';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/fields/DateField';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { useCompanyToday, useProfile } from '../../../context/ProfileContext';
import { useFormatters } from '../../../lib/formatters';
import { useField } from '../../../lib/forms';
import type { LocalLine } from '../../../services/expenseLines';
import { FormPage } from '../../../templates/FormPage';
import { useLineActions } from './lineActions';
import { LineKindTabs } from './LineKindTabs';
import { LineWarnings } from './LineWarnings';
import { normalizeDecimalInput } from '@parvis/core/rules/settings';

/** An invalid distance counts as zero, so the amount can be computed while the user types. */
function toTrip(values: Trip): Trip {
  const distanceKm = normalizeDecimalInput(values.distanceKm);
  return {
    origin: values.origin.trim(),
    destination: values.destination.trim(),
    distanceKm: validateDistance(distanceKm) ? '0' : distanceKm,
  };
}

/** `rate` is the line's own rate, or the company's for a new line. */
type Props = { id: string; rate: string; line?: LocalLine; reportId?: string };

export function MileageForm({ id, rate, line, reportId }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatNumber, language } = useFormatters();
  const today = useCompanyToday();
  const form = useForm({
    defaultValues: {
      origin: line?.trip?.origin ?? '',
      destination: line?.trip?.destination ?? '',
      distanceKm: line?.trip?.distanceKm.replace('.', language === 'fr' ? ',' : '.') ?? '',
      date: line?.date ?? today,
      note: line?.note ?? '',
    },
  });
  const trip = toTrip(useWatch({ control: form.control }) as Trip);
  const mileageFields = getMileageFields(trip, rate, company.currency);
  const { amountCents, currency } = mileageFields;

  const origin = useField(form, 'origin', (text) => validateRequiredText(text, maxTripLabelLength));
  const destination = useField(form, 'destination', (text) => validateRequiredText(text, maxTripLabelLength));
  const distance = useField(
    form,
    'distanceKm',
    (text) =>
      validateDistance(normalizeDecimalInput(text)) ??
      validatePositiveAmount(amountCents) ??
      validateLineLimit(amountCents, company),
  );
  const date = useField(
    form,
    'date',
    (value) => validatePlainDate(value) ?? validateExpenseDate(value, today),
  );
  const note = useField(form, 'note', (text) => validateLength(text, limits.noteLength));

  const fields = { ...mileageFields, trip, reportId, date: date.value, note: note.value };
  const actions = useLineActions(form, {
    id,
    line,
    content: { fields, referenceRate: null, mileageRate: rate },
  });
  return (
    <FormPage isDirty={form.formState.isDirty} actions={actions}>
      {line ? (
        <LineWarnings flags={line.flags} />
      ) : (
        <LineKindTabs screenName="NewMileage" reportId={reportId} />
      )}
      <SectionCard>
        <TextField {...origin} label={t('From', { context: 'trip' })} autoCapitalize="words" />
        <TextField {...destination} label={t('To', { context: 'trip' })} autoCapitalize="words" />
        <TextField
          {...distance}
          label={t('Distance in km')}
          hint={t('For a round trip, count both ways.')}
          inputMode="decimal"
          autoComplete="off"
        />
        <Notice
          icon={Car}
          title={t('Counts as {{amount}}', { amount: formatMoney(amountCents, currency) })}
          message={t('{{rate}} {{currency}} per km. No receipt is needed.', {
            rate: formatNumber(Number(rate)),
            currency,
          })}
        />
        <DateField {...date} label={t('Date')} />
        <TextField {...note} label={t('Note (optional)')} lineCount={2} />
      </SectionCard>
    </FormPage>
  );
}
