import type { PayoutRun } from '@parvis/core/api/payouts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { PayeeCard } from '../../components/payouts/PayeeCard';
import { FlagNotices } from '../../components/payouts/PayeeFlags';
import { PayoutTotalRows } from '../../components/payouts/PayoutTotalRows';
import { RunStatusPill } from '../../components/payouts/RunCard';
import { RunFilesCard } from '../../components/payouts/RunFilesCard';
import { useUnsentFileWarning } from '../../components/payouts/unsentFiles';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionCard';
import { useFormatters } from '../../lib/formatters';
import { CancelRunModal } from '../../modals/payouts/CancelRunModal';
import { usePayoutCommands, usePayoutRun, useRunPayees } from '../../services/payouts';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage } from '../../templates/ListPage';

function RunHead({ run }: { run: PayoutRun }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate, formatMonth } = useFormatters();
  return (
    <DetailHead
      title={t('Run {{number}}', { number: run.number })}
      amount={formatMoney(run.transferCents + run.payrollCents, run.currency)}
      caption={`${t('{{count}} items', { count: run.itemCount })} · ${t('{{count}} people', { count: run.payeeCount })}`}
      status={<RunStatusPill run={run} />}
    >
      <Column gap="sm">
        <PayoutTotalRows totals={run} currency={run.currency} />
        <DetailRow label={t('Execution date')} value={formatPlainDate(run.executionDate)} />
        {run.payMonth !== null && <DetailRow label={t('Pay month')} value={formatMonth(run.payMonth)} />}
        <DetailRow label={t('Created by')} value={run.createdByName} />
        {run.closedByName !== null && (
          <DetailRow
            label={run.status === 'confirmed' ? t('Confirmed by') : t('Cancelled by')}
            value={run.closedByName}
          />
        )}
      </Column>
    </DetailHead>
  );
}

function RunDetail({ run, onRefresh }: { run: PayoutRun; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { confirmRun } = usePayoutCommands();
  const payeesQuery = useRunPayees(run.id);
  const unsentFileWarning = useUnsentFileWarning(run);
  const [isCancelling, setIsCancelling] = useState(false);
  const consequence = t(
    'Its items are marked paid, its instalments repaid, and each person is told. This cannot be undone.',
  );
  return (
    <>
      <ListPage
        query={payeesQuery}
        items={payeesQuery.data}
        onRefresh={() => Promise.all([onRefresh(), payeesQuery.refetch()])}
        header={
          <>
            <RunHead run={run} />
            {run.status === 'open' && <FlagNotices flagCounts={run.flagCounts} />}
            {run.status === 'confirmed' && unsentFileWarning !== null && (
              <Notice tone="warning" message={unsentFileWarning} />
            )}
            {run.actions.includes('download') && <RunFilesCard run={run} />}
            {run.payeeCount > 0 && <SectionTitle title={t('Who gets what')} />}
          </>
        }
        renderItem={(payee) => <PayeeCard payee={payee} currency={run.currency} />}
        empty={null}
        actions={[
          run.actions.includes('cancel') && {
            label: t('Cancel run'),
            variant: 'danger',
            run: () => setIsCancelling(true),
          },
          run.actions.includes('confirm') && {
            label: t('Confirm run'),
            confirmation: {
              title: t('Confirm this run?'),
              message: unsentFileWarning ? `${unsentFileWarning}\n\n${consequence}` : consequence,
            },
            run: () => confirmRun(run.id),
          },
        ]}
      />
      {isCancelling && <CancelRunModal run={run} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

type Props = { id: string };

export function PayoutRunScreen({ id }: Props): ReactNode {
  const query = usePayoutRun(id);
  return <QueryState query={query}>{(run) => <RunDetail run={run} onRefresh={query.refetch} />}</QueryState>;
}
