import type { Deal } from '@parvis/core/api/deals';
import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiImage } from '../../components/ApiImage';
import { Column, Row } from '../../components/Flex';
import { IconWell } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { radius } from '../../theme';

const photoSize = 80;

type Props = { deal: Deal };

export function useDealPrice({ priceCents }: Deal): string | undefined {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const { formatMoney } = useFormatters();
  if (priceCents === null) return undefined;
  return priceCents === 0 ? t('Free', { context: 'price' }) : formatMoney(priceCents, currency);
}

export function DealStatusPill({ deal }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPlainDate } = useFormatters();
  if (deal.status === 'hidden') return <Pill label={t('Hidden for review')} tone="danger" />;
  if (deal.status === 'expired') return <Pill label={t('Expired', { context: 'deal' })} />;
  return (
    <Pill
      label={t('Ends {{date}}', { date: formatPlainDate(deal.expiresAt), context: 'deal' })}
      tone="primary"
    />
  );
}

export function DealCard({ deal }: Props): ReactNode {
  const navigation = useNavigation();
  const price = useDealPrice(deal);
  return (
    <ListCard onPress={() => navigation.navigate('Deal', { id: deal.id })}>
      <Row gap="md" align="flex-start">
        {deal.photoUrl ? (
          <ApiImage url={deal.photoUrl} label="" size="thumbnail" style={styles.photo} />
        ) : (
          <IconWell icon={Tag} color="violet" size={photoSize} />
        )}
        <Column gap="xs" grow>
          <Text variant="strong" numberOfLines={2}>
            {deal.title}
          </Text>
          {price !== undefined && <Text variant="amount">{price}</Text>}
          <Text color="secondaryText" numberOfLines={2}>
            {deal.description}
          </Text>
        </Column>
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {deal.author.name}
        </Text>
        <DealStatusPill deal={deal} />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  photo: { width: photoSize, height: photoSize, borderRadius: radius.lg },
});
