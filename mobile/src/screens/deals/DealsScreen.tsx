import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/fields/ChoiceField';
import { SearchBox } from '../../components/fields/SearchBox';
import { Column, Row } from '../../components/Flex';
import { DealModal } from '../../modals/deals/DealModal';
import { useDeals } from '../../services/deals';
import { ListPage } from '../../templates/ListPage';
import { DealCard } from './DealCard';

export function DealsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [showsOwnDeals, setShowsOwnDeals] = useState(false);
  const [isPosting, setIsPosting] = useState(false);
  const query = useDeals(search, showsOwnDeals);

  const filters = (
    <Row align="stretch">
      <Column grow>
        <SearchBox label={t('Search deals')} value={search} onChange={setSearch} />
      </Column>
      <Chip
        role="checkbox"
        label={t('My deals')}
        selected={showsOwnDeals}
        onPress={() => setShowsOwnDeals(!showsOwnDeals)}
      />
    </Row>
  );
  return (
    <>
      <ListPage
        query={query}
        items={query.data}
        header={filters}
        renderItem={(deal) => <DealCard deal={deal} />}
        empty={
          search
            ? { icon: SearchX, title: t('Nothing matches your search') }
            : {
                icon: Tag,
                title: t('No deals yet'),
                message: t('Share a discount, or something that you sell or give away.'),
              }
        }
        addButton={{ label: t('Post a deal'), onPress: () => setIsPosting(true) }}
      />
      {isPosting && <DealModal onClose={() => setIsPosting(false)} />}
    </>
  );
}
