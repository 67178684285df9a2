import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/fields/SearchBox';
import { PersonRow } from '../../components/PersonRow';
import { useDirectorySearch } from '../../services/directory';
import { ListPage } from '../../templates/ListPage';
import { CompactCard } from '../../components/CompactCard';

type Props = { tabs: ReactNode };

export function PeopleSearch({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useDirectorySearch(search);
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <>
          {tabs}
          <SearchBox label={t('Name or department')} value={search} onChange={setSearch} />
        </>
      }
      renderItem={(user) => (
        <CompactCard>
          <PersonRow
            person={user}
            caption={user.department || user.email}
            onPress={() => navigation.navigate('Colleague', { id: user.id })}
          />
        </CompactCard>
      )}
      empty={{ icon: SearchX, title: t('Nothing matches your search') }}
    />
  );
}
