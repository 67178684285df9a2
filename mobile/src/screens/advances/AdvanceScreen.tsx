import type { AdvanceRequest } from '@parvis/core/api/advances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RepaymentPlan } from '../../components/advances/RepaymentPlan';
import { ScheduleCard } from '../../components/advances/ScheduleCard';
import { ApprovalNotices } from '../../components/approvals/ApprovalNotices';
import { ApprovalStatusPill } from '../../components/approvals/ApprovalStatusPill';
import { ApprovalTimeline } from '../../components/approvals/ApprovalTimeline';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { labelByAdvanceType } from '../../config/advances';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useDecisionActions } from '../../modals/approvals/decisionActions';
import { useAdvance, useAdvanceCommands } from '../../services/advances';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';

function AdvanceDetail({
  request,
  onRefresh,
}: {
  request: AdvanceRequest;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const commands = useAdvanceCommands();
  const { id, actions, owner } = request;
  const isOwn = useProfile().id === owner.id;
  const amount = useFormatters().formatMoney(request.amountCents, request.currency);
  const { decisionActions, rejectModal } = useDecisionActions(request, {
    approve: commands.approveAdvance,
    reject: commands.rejectAdvance,
  });
  return (
    <ScrollPage
      onRefresh={onRefresh}
      actions={[
        actions.includes('withdraw') && {
          label: t('Withdraw'),
          variant: 'secondary',
          confirmation: {
            title: t('Withdraw this request?'),
            message: t('Only you will still see it, and you can make a new one.'),
          },
          run: () => commands.withdrawAdvance(id),
        },
        ...decisionActions,
        actions.includes('pay') && {
          label: t('Mark paid'),
          confirmation: {
            title: t('Mark this request paid?'),
            message: t('Confirm that {{name}} has received {{amount}}. This cannot be undone.', {
              name: owner.name,
              amount,
            }),
          },
          run: () => commands.payAdvance(id),
        },
      ]}
    >
      <DetailHead
        person={isOwn ? undefined : owner}
        title={t(labelByAdvanceType[request.type])}
        amount={amount}
        status={<ApprovalStatusPill request={request} />}
      />
      <ApprovalNotices request={request} />
      <SectionCard title={t('Reason')}>
        <Text color="secondaryText" selectable>
          {request.reason}
        </Text>
      </SectionCard>
      {request.pendingParty !== null && <RepaymentPlan request={request} />}
      {request.instalments.length > 0 && <ScheduleCard request={request} />}
      <ApprovalTimeline request={request} />
      {rejectModal}
    </ScrollPage>
  );
}

type Props = { id: string };

export function AdvanceScreen({ id }: Props): ReactNode {
  const query = useAdvance(id);
  return (
    <QueryState query={query}>
      {(request) => <AdvanceDetail request={request} onRefresh={query.refetch} />}
    </QueryState>
  );
}
