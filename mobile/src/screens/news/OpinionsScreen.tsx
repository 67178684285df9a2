import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Stars } from '../../components/news/Stars';
import { PersonRow } from '../../components/PersonRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useOpinions } from '../../services/news';
import { ListPage } from '../../templates/ListPage';

type Props = { id: string };

export function OpinionsScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const query = useOpinions(id);
  return (
    <ListPage
      query={query}
      items={query.data}
      renderItem={({ author, rating, comment, updatedAt }) => (
        <ListCard>
          <PersonRow person={author} caption={formatAge(updatedAt)} trailing={<Stars rating={rating} />} />
          {comment !== null && <Text selectable>{comment}</Text>}
        </ListCard>
      )}
      empty={{ icon: Star, title: t('No opinions yet') }}
    />
  );
}
