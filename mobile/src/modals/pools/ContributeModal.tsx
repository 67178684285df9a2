import type { Pool } from '@parvis/core/api/pools';
import { formatAmountInput, parseAmount, validateAmount } from '@parvis/core/rules/amounts';
import { maxContributionMessageLength, validateContributionAmount } from '@parvis/core/rules/pools';
import { validateLength } from '@parvis/core/rules/text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { Chip } from '../../components/fields/ChoiceField';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { RequestError } from '../../lib/requestError';
import { usePoolCommands } from '../../services/pools';
import { FormModal } from '../../templates/FormModal';

/** Scales with the company's minimum, so the suggestions are round and sensible in any currency. */
function listSuggestedCents(minContributionCents: number): number[] {
  const unitCents = 10 ** Math.round(Math.log10(Math.max(minContributionCents, 1)));
  return [5, 10, 20].map((multiple) => multiple * unitCents);
}

type ContributionValues = { amount: string; message: string };

type Props = { pool: Pool; onClose: () => void };

export function ContributeModal({ pool, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, language } = useFormatters();
  const { company, providers } = useProfile();
  const { createContribution } = usePoolCommands();
  const showToast = useToast();
  // Kept across retries, so a payment whose response was lost is not charged again.
  const [id, setId] = useState(createId);
  const { currency } = pool;
  const form = useForm<ContributionValues>({ defaultValues: { amount: '', message: '' } });
  const amountField = useField(form, 'amount', (text) =>
    validateAmount(text, currency, (cents) => validateContributionAmount(cents, company)),
  );
  const messageField = useField(form, 'message', (text) =>
    validateLength(text, maxContributionMessageLength),
  );
  const amountCents = parseAmount(amountField.value, currency).cents ?? 0;
  const suggestedCents = listSuggestedCents(company.minContributionCents).filter(
    (cents) => !validateContributionAmount(cents, company),
  );

  async function handleSubmit({ message }: ContributionValues): Promise<void> {
    const { status } = await createContribution(pool.id, { id, amountCents, message });
    if (status === 'failed') {
      setId(createId());
      throw new RequestError('rejected', t('The payment failed. Nothing was charged.'));
    }
    showToast(status === 'paid' ? t('Thank you for your contribution') : t('Your contribution is pending'));
  }

  const submitLabel =
    providers.paymentProvider && amountCents > 0
      ? t('Pay {{amount}}', { amount: formatMoney(amountCents, currency) })
      : t('Contribute');
  return (
    <FormModal
      title={t('Your contribution')}
      form={form}
      submitLabel={submitLabel}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <AmountField
        {...amountField}
        label={t('Amount')}
        currency={currency}
        hint={t('Only you and the organiser see the amount.')}
      />
      <Row role="radiogroup" aria-label={t('Suggested amounts')} wrap>
        {suggestedCents.map((cents) => (
          <Chip
            key={cents}
            label={formatMoney(cents, currency)}
            selected={cents === amountCents}
            onPress={() => amountField.onChange(formatAmountInput(cents, currency, language))}
          />
        ))}
      </Row>
      <TextField
        {...messageField}
        label={t('Add a few words (optional)')}
        hint={t('Everyone who sees the pool can read them.')}
        lineCount={2}
      />
      {!providers.paymentProvider && (
        <FieldFrame
          label={t('Pay {{name}} directly', { name: pool.owner.name })}
          hint={t('Pending until the organiser confirms that it arrived.')}
        >
          <Text variant="strong" selectable>
            {pool.paymentInstructions}
          </Text>
        </FieldFrame>
      )}
    </FormModal>
  );
}
