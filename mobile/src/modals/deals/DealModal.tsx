import type { Deal } from '@parvis/core/api/deals';
import { formatAmountInput, parseAmount, validateOptionalAmount } from '@parvis/core/rules/amounts';
import { addDays, validatePlainDate } from '@parvis/core/rules/dates';
import { maxDealDescriptionLength, validateDealExpiry } from '@parvis/core/rules/deals';
import { limits } from '@parvis/core/rules/limits';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { ImageField, type ImageValue, resolveImageId } from '../../components/fields/ImageField';
import { TextField } from '../../components/fields/TextField';
import { useCompanyToday, useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useSession } from '../../lib/session';
import { useDealCommands } from '../../services/deals';
import { FormModal } from '../../templates/FormModal';

const defaultDurationDays = 14;

type DealValues = { title: string; description: string; price: string; expiresAt: string; photo: ImageValue };

type Props = { deal?: Deal; onClose: () => void };

export function DealModal({ deal, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const today = useCompanyToday();
  const { language } = useFormatters();
  const { uploadFile } = useSession();
  const { createDeal, updateDeal } = useDealCommands();
  const [newId] = useState(createId);

  const form = useForm<DealValues>({
    defaultValues: {
      title: deal?.title ?? '',
      description: deal?.description ?? '',
      price:
        typeof deal?.priceCents === 'number' ? formatAmountInput(deal.priceCents, currency, language) : '',
      expiresAt: deal?.expiresAt ?? addDays(today, defaultDurationDays),
      photo: deal?.photoUrl ?? null,
    },
  });
  const titleField = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const descriptionField = useField(form, 'description', (text) =>
    validateLength(text, maxDealDescriptionLength),
  );
  const priceField = useField(form, 'price', (text) => validateOptionalAmount(text, currency));
  const expiryField = useField(
    form,
    'expiresAt',
    (date) => validatePlainDate(date) ?? validateDealExpiry(date, today),
  );
  const photoField = useField(form, 'photo');

  async function saveDeal({ price, photo, ...values }: DealValues): Promise<void> {
    const fields = {
      ...values,
      priceCents: parseAmount(price, currency).cents,
      photoId: await resolveImageId(photo, uploadFile),
    };
    await (deal ? updateDeal(deal.id, fields) : createDeal({ ...fields, id: newId }));
  }

  return (
    <FormModal
      title={deal ? t('Edit deal') : t('Post a deal')}
      form={form}
      submitLabel={deal ? t('Save') : t('Post the deal')}
      onSubmit={saveDeal}
      onClose={onClose}
    >
      <TextField {...titleField} label={t('Title')} />
      <TextField {...descriptionField} label={t('Description (optional)')} lineCount={3} />
      <AmountField {...priceField} label={t('Price (optional)')} currency={currency} />
      <DateField {...expiryField} label={t('Last day')} />
      <ImageField {...photoField} label={t('Photo (optional)')} />
    </FormModal>
  );
}
