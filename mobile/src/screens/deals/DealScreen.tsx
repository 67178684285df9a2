import type { Deal } from '@parvis/core/api/deals';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiImage } from '../../components/ApiImage';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../lib/formatters';
import { DealModal } from '../../modals/deals/DealModal';
import { useDeal, useDealCommands } from '../../services/deals';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { radius } from '../../theme';
import { DealStatusPill, useDealPrice } from './DealCard';
import { LinkedText } from '../../components/LinkedText';

function DealDetail({ deal, onRefresh }: { deal: Deal; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatAge } = useFormatters();
  const { deleteDeal, reportDeal, restoreDeal } = useDealCommands();
  const [isEditing, setIsEditing] = useState(false);
  const price = useDealPrice(deal);
  const { id, actions, author } = deal;
  const isAuthor = useProfile().id === author.id;

  async function handleReport(): Promise<void> {
    await reportDeal(id);
    showToast(t('Thank you. HR will review this deal.'));
    navigation.goBack();
  }

  const contactButton = !isAuthor && (
    <IconButton
      icon={MessageCircle}
      color="primaryText"
      label={t('Write to {{name}}', { name: author.name })}
      onPress={() => navigation.navigate('DirectMessage', { userId: author.id })}
    />
  );
  return (
    <ScrollPage
      onRefresh={onRefresh}
      actions={[
        actions.includes('delete') && {
          label: t('Delete'),
          variant: 'danger',
          confirmation: { title: t('Delete this deal?'), message: t('This cannot be undone.') },
          run: () => deleteDeal(id).then(() => navigation.goBack()),
        },
        actions.includes('report') && {
          label: t('Report this deal'),
          icon: Flag,
          variant: 'secondary',
          confirmation: {
            title: t('Report this deal?'),
            message: t('HR will review it. Its author is not told who reported it.'),
          },
          run: handleReport,
        },
        actions.includes('restore') && { label: t('Keep it'), run: () => restoreDeal(id) },
        actions.includes('edit') && { label: t('Edit'), run: () => setIsEditing(true) },
      ]}
    >
      {deal.photoUrl !== null && <ApiImage url={deal.photoUrl} label={deal.title} style={styles.photo} />}
      <DetailHead title={deal.title} amount={price} status={<DealStatusPill deal={deal} />} />
      {deal.status === 'hidden' && (
        <Notice
          tone="warning"
          message={t('Several people reported this deal. Only its author and HR can see it.')}
        />
      )}
      {deal.reportedByMe && <Notice message={t('You reported this deal.')} />}
      <SectionCard>
        <PersonRow person={author} caption={formatAge(deal.createdAt)} trailing={contactButton} />
        {deal.description !== '' && <LinkedText text={deal.description} selectable />}
      </SectionCard>
      {isEditing && <DealModal deal={deal} onClose={() => setIsEditing(false)} />}
    </ScrollPage>
  );
}

type Props = { id: string };

export function DealScreen({ id }: Props): ReactNode {
  const query = useDeal(id);
  return (
    <QueryState query={query}>{(deal) => <DealDetail deal={deal} onRefresh={query.refetch} />}</QueryState>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 10, maxHeight: 360, borderRadius: radius.xl },
});
