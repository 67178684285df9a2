import { type AdvanceTerms, planInstalments } from '@parvis/core/rules/advances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { DetailRow } from '../DetailRow';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

type Props = { request: AdvanceTerms & { currency: string } };

/** The instalments that the request would have if it were paid out today. */
export function RepaymentPlan({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const instalments = planInstalments(request, useCompanyToday());
  const [first] = instalments;
  const last = instalments.at(-1);
  if (!first || !last) return null;

  const regularCount = instalments.filter(({ amountCents }) => amountCents === first.amountCents).length;
  const dueMonths = { firstMonth: formatMonth(first.dueMonth), lastMonth: formatMonth(last.dueMonth) };
  return (
    <SectionCard title={t('Repayment')}>
      <DetailRow
        label={t('{{count}} monthly instalments', { count: regularCount })}
        value={formatMoney(first.amountCents, request.currency)}
      />
      {regularCount < instalments.length && (
        <DetailRow label={t('Last instalment')} value={formatMoney(last.amountCents, request.currency)} />
      )}
      <Text variant="caption" color="mutedText">
        {instalments.length === 1
          ? t('No interest. If paid out this month, it is due in {{firstMonth}}.', dueMonths)
          : t(
              'No interest. If paid out this month, it is repaid from {{firstMonth}} to {{lastMonth}}.',
              dueMonths,
            )}
      </Text>
    </SectionCard>
  );
}
