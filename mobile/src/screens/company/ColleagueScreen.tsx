import type { User } from '@parvis/core/api/people';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Flex';
import { IconRow } from '../../components/IconRow';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { labelByRole } from '../../config/people';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../services/directory';
import { useReportingLines } from '../../services/orgChart';
import { ListPage } from '../../templates/ListPage';
import { CompactCard } from './CompactCard';

function ColleagueDetail({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const linkTo = useLinkTo();
  const { id, managerId, managerName } = user;
  const isSelf = useProfile().id === id;
  const reportsQuery = useReportingLines(id);
  const header = (
    <>
      <SectionCard>
        <Column gap="sm" align="center">
          <Avatar person={user} size={88} />
          <Text role="heading" aria-level={2} variant="heading" centered>
            {user.name}
          </Text>
          <Pill label={t(labelByRole[user.role])} tone="primary" />
        </Column>
        <DetailRow label={t('Work e-mail')} value={user.email} />
        {user.department !== '' && <DetailRow label={t('Department')} value={user.department} />}
      </SectionCard>
      {managerId !== null && managerName !== null && (
        <SectionCard title={t('Reports to')}>
          <IconRow
            icon={Network}
            title={managerName}
            onPress={() => navigation.push('Colleague', { id: managerId })}
          />
        </SectionCard>
      )}
      {Boolean(reportsQuery.data?.length) && <SectionTitle title={t('Direct reports')} />}
    </>
  );
  return (
    <ListPage
      query={reportsQuery}
      items={reportsQuery.data}
      header={header}
      renderItem={(report) => (
        <CompactCard>
          <PersonRow
            person={report}
            caption={report.department}
            onPress={() => navigation.push('Colleague', { id: report.id })}
          />
        </CompactCard>
      )}
      empty={null}
      actions={[
        !isSelf && {
          label: t('Send a message'),
          icon: MessageCircle,
          run: () => linkTo(`/app/direct-messages/${id}`),
        },
      ]}
    />
  );
}

type Props = { id: string };

export function ColleagueScreen({ id }: Props): ReactNode {
  return <QueryState query={useUser(id)}>{(user) => <ColleagueDetail user={user} />}</QueryState>;
}
