import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageBody } from '../../components/company/PageBody';
import { Column } from '../../components/Flex';
import { getVisibleData, QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { displayByPageKind } from '../../config/company';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useCompanyCommands, useCompanyPage } from '../../services/company';
import { ScrollPage } from '../../templates/ScrollPage';

type Props = { id: string };

export function PageScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { deletePage } = useCompanyCommands();
  const isHr = useProfile().role === 'hr';
  const query = useCompanyPage(id);
  useHeaderAction(
    isHr && getVisibleData(query)
      ? { icon: Pencil, label: t('Edit page'), onPress: () => navigation.navigate('EditCompanyPage', { id }) }
      : null,
  );
  return (
    <QueryState query={query}>
      {({ kind, title, body, updatedAt }) => (
        <ScrollPage
          onRefresh={query.refetch}
          actions={[
            isHr && {
              label: t('Delete'),
              variant: 'danger',
              confirmation: { title: t('Delete this page?'), message: t('This cannot be undone.') },
              run: () => deletePage(id).then(() => navigation.goBack()),
            },
          ]}
        >
          <SectionCard>
            <Column gap="xs">
              <Text variant="eyebrow" color="primaryText">
                {t(displayByPageKind[kind].label)}
              </Text>
              <Text role="heading" aria-level={2} variant="greeting">
                {title}
              </Text>
              <Text variant="caption" color="mutedText">
                {t('Last edited on {{date}}', { date: formatDate(updatedAt) })}
              </Text>
            </Column>
            <PageBody source={body} />
          </SectionCard>
        </ScrollPage>
      )}
    </QueryState>
  );
}
