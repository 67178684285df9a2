import type { StaffMember } from '@parvis/core/api/people';
import type { StaffFilter } from '@parvis/core/rules/people';
import { isErased } from '@parvis/core/rules/privacy';
import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { SearchBox } from '../../components/fields/SearchBox';
import { Column, Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { PersonRow } from '../../components/PersonRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { labelByRole } from '../../config/people';
import { useToast } from '../../context/ToastContext';
import { useIsWide } from '../../lib/layout';
import { PersonModal } from '../../modals/people/PersonModal';
import { usePeopleCommands, useStaff, useUninvitedCount } from '../../services/people';
import { type TableColumn, TablePage } from '../../templates/TablePage';
import { AccountPill } from './AccountPill';
import { useInviteAction } from './inviteAction';

function InvitationBanner(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const count = useUninvitedCount();
  const { inviteEveryone } = usePeopleCommands();
  if (count === 0) return null;
  return (
    <ListCard edgeTone="primary">
      <Row wrap gap="md">
        <Text variant="label" style={styles.bannerText}>
          {count > 99
            ? t('100 or more people have not been invited yet')
            : t('{{count}} people have not been invited yet', { count })}
        </Text>
        <Column style={styles.bannerAction}>
          <ActionBar
            actions={[
              {
                label: t('Send invitations'),
                icon: Mail,
                variant: 'secondary',
                confirmation: {
                  title: t('Invite them all?'),
                  message: t(
                    'Everyone who has not been invited gets an e-mail that explains how to sign in.',
                  ),
                },
                run: async () =>
                  showToast(t('{{count}} invitations are on their way', await inviteEveryone())),
              },
            ]}
          />
        </Column>
      </Row>
    </ListCard>
  );
}

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const getInviteAction = useInviteAction();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StaffFilter>('active');
  const [modal, setModal] = useState<{ person?: StaffMember } | null>(null);
  const query = useStaff(search, filter);

  const managerColumn: TableColumn<StaffMember> = {
    title: t('Reports to'),
    weight: 1.3,
    renderCell: ({ managerName }) => managerName,
  };
  const columns: TableColumn<StaffMember>[] = [
    {
      title: t('Name'),
      weight: 2.4,
      renderCell: (person) => (
        <PersonRow person={person} caption={isErased(person) ? t('Personal data erased') : person.email} />
      ),
    },
    { title: t('Role'), renderCell: ({ role }) => t(labelByRole[role]) },
    { title: t('Department'), renderCell: ({ department }) => department },
    ...(isWide ? [managerColumn] : []),
    { title: t('Account'), renderCell: (person) => <AccountPill person={person} /> },
  ];
  const emptyTitleByFilter = {
    active: t('Nothing matches your search'),
    not_joined: t('Everyone has signed in'),
    left: t('Nobody has left'),
  };

  return (
    <>
      <TablePage
        query={query}
        items={query.data}
        columns={columns}
        onOpenItem={({ id }) => navigation.navigate('StaffMember', { id })}
        getRowMenu={(person) => ({
          title: person.name,
          actions: [
            !isErased(person) && { label: t('Edit'), icon: Pencil, run: () => setModal({ person }) },
            getInviteAction(person),
            {
              label: t('Leaving the company'),
              icon: UserMinus,
              variant: 'secondary',
              run: () => navigation.navigate('Departure', { id: person.id }),
            },
          ],
        })}
        empty={{
          icon: Contact,
          title: search.trim() ? t('Nothing matches your search') : emptyTitleByFilter[filter],
        }}
        header={
          <>
            <InvitationBanner />
            <Row wrap gap="md">
              <Column style={styles.filter}>
                <SearchBox label={t('Name, department or number')} value={search} onChange={setSearch} />
              </Column>
              <Column style={styles.filter}>
                <SegmentedControl
                  value={filter}
                  onChange={setFilter}
                  options={[
                    { value: 'active', label: t('Staff') },
                    { value: 'not_joined', label: t('Not joined') },
                    { value: 'left', label: t('Leavers') },
                  ]}
                />
              </Column>
            </Row>
          </>
        }
        actions={[
          {
            label: t('Import'),
            icon: FileUp,
            variant: 'secondary',
            run: () => navigation.navigate('Import', { kind: 'people' }),
          },
          { label: t('Add a person'), icon: Plus, run: () => setModal({}) },
        ]}
      />
      {modal && <PersonModal person={modal.person} onClose={() => setModal(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bannerText: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  bannerAction: { flexGrow: 1, flexShrink: 1 },
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
