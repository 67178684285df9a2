import type { Approval } from '@parvis/core/api/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Flex';
import { ListCard } from '../ListCard';
import { Text } from '../Text';
import { ApprovalStatusPill } from './ApprovalStatusPill';

type Props = {
  request: Approval;
  title: string;
  caption: string;
  amount: string;
  onPress: () => void;
  children?: ReactNode;
};

/** The list card of any record that goes through approval. */
export function ApprovalCard({ request, title, caption, amount, onPress, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOwn = useProfile().id === request.userId;
  return (
    <ListCard onPress={onPress}>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {request.submittedAt ? `${formatDate(request.submittedAt)} · ${caption}` : caption}
        </Text>
        <ApprovalStatusPill request={request} />
      </Row>
      <Row wrap>
        {!isOwn && <Avatar person={request.owner} />}
        <Column gap="none" reflow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!isOwn && (
            <Text variant="caption" color="secondaryText">
              {request.owner.name}
            </Text>
          )}
        </Column>
        <Text variant="amount">{amount}</Text>
      </Row>
      {request.rejectReason !== null && (
        <Text color="dangerText" numberOfLines={3}>
          {t('Reason: {{reason}}', { reason: request.rejectReason })}
        </Text>
      )}
      {children}
    </ListCard>
  );
}
