import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { ListCard } from '../../components/ListCard';
import { displayByPageKind } from '../../config/company';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useCompanyPages } from '../../services/company';
import { ListPage } from '../../templates/ListPage';

type Props = { tabs: ReactNode };

export function PageList({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const isHr = useProfile().role === 'hr';
  const query = useCompanyPages();
  return (
    <ListPage
      query={query}
      items={query.data}
      header={tabs}
      renderItem={({ id, kind, title, updatedAt }) => (
        <ListCard onPress={() => navigation.navigate('CompanyPage', { id })}>
          <IconRow
            icon={displayByPageKind[kind].icon}
            title={title}
            caption={`${t(displayByPageKind[kind].label)} · ${formatAge(updatedAt)}`}
          />
        </ListCard>
      )}
      empty={{
        icon: BookOpen,
        title: t('No pages yet'),
        message: t('Pages about the company’s strategy and organisation will appear here.'),
      }}
      addButton={
        isHr ? { label: t('New page'), onPress: () => navigation.navigate('NewCompanyPage') } : undefined
      }
    />
  );
}
