import type { StaffMember } from '@parvis/core/api/people';
import { isErased } from '@parvis/core/rules/privacy';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { DetailRow } from '../../components/DetailRow';
import { Column, Row } from '../../components/Flex';
import { NextPageState } from '../../components/NextPageState';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { labelByRole } from '../../config/people';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { PersonModal } from '../../modals/people/PersonModal';
import { useDirectReports, useStaffMember } from '../../services/people';
import { ScrollPage } from '../../templates/ScrollPage';
import { AccountPill } from './AccountPill';
import { useInviteAction } from './inviteAction';
import { StaffMemberLinks } from './StaffMemberLinks';

function DirectReports({ managerId }: { managerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const query = useDirectReports(managerId);
  if (query.data?.length === 0) return null;
  return (
    <SectionCard title={t('Direct reports')}>
      <QueryState query={query}>
        {(reports) =>
          reports.map((report) => (
            <PersonRow
              key={report.id}
              person={report}
              caption={report.department}
              onPress={() => navigation.push('StaffMember', { id: report.id })}
            />
          ))
        }
      </QueryState>
      <NextPageState query={query} />
    </SectionCard>
  );
}

function StaffMemberDetail({
  person,
  onRefresh,
}: {
  person: StaffMember;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const { formatMoney, formatDateTime } = useFormatters();
  const getInviteAction = useInviteAction();
  const [isEditing, setIsEditing] = useState(false);
  const salaryCents = person.monthlyNetSalaryCents;
  return (
    <ScrollPage
      onRefresh={onRefresh}
      actions={[
        getInviteAction(person),
        !isErased(person) && { label: t('Edit'), icon: Pencil, run: () => setIsEditing(true) },
      ]}
    >
      <SectionCard>
        <Column gap="sm" align="center">
          <Avatar person={person} size={72} />
          <Text role="heading" aria-level={2} variant="heading" centered>
            {person.name}
          </Text>
          <Text color="mutedText" selectable centered>
            {isErased(person) ? t('Personal data erased') : person.email}
          </Text>
          <Row justify="center" wrap>
            <Pill label={t(labelByRole[person.role])} tone="primary" />
            <AccountPill person={person} />
          </Row>
        </Column>
        <DetailRow label={t('Department')} value={person.department || t('Not set')} />
        <DetailRow label={t('Reports to')} value={person.managerName ?? t('No manager')} />
        <DetailRow label={t('Employee number')} value={person.employeeNumber ?? t('Not set')} />
        <DetailRow label={t('Phone')} value={person.phone ?? t('Not set')} />
        <DetailRow
          label={t('Monthly net salary')}
          value={salaryCents === null ? t('Not set') : formatMoney(salaryCents, currency)}
        />
        {person.invitedAt !== null && (
          <DetailRow label={t('Last invitation')} value={formatDateTime(person.invitedAt)} />
        )}
      </SectionCard>
      {person.role !== 'employee' && <DirectReports managerId={person.id} />}
      <StaffMemberLinks person={person} />
      {isEditing && <PersonModal person={person} onClose={() => setIsEditing(false)} />}
    </ScrollPage>
  );
}

type Props = { id: string };

export function StaffMemberScreen({ id }: Props): ReactNode {
  const query = useStaffMember(id);
  return (
    <QueryState query={query}>
      {(person) => <StaffMemberDetail person={person} onRefresh={query.refetch} />}
    </QueryState>
  );
}
