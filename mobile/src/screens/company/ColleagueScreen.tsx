import type { User } from '@parvis/core/api/people';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { PersonRow } from '../../components/PersonRow';
import { QueryState } from '../../components/QueryState';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { UserCard } from '../../components/UserCard';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../services/directory';
import { useReportingLines } from '../../services/orgChart';
import { ListPage } from '../../templates/ListPage';
import { CompactCard } from '../../components/CompactCard';

function ColleagueDetail({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { id, managerId, managerName } = user;
  const isSelf = useProfile().id === id;
  const reportsQuery = useReportingLines(id);
  const header = (
    <>
      <UserCard user={user} />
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
          run: () => navigation.navigate('DirectMessage', { userId: id }),
        },
      ]}
    />
  );
}

type Props = { id: string };

export function ColleagueScreen({ id }: Props): ReactNode {
  return <QueryState query={useUser(id)}>{(user) => <ColleagueDetail user={user} />}</QueryState>;
}
