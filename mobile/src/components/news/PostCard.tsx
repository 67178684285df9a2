import type { Post } from '@parvis/core/api/news';
import { reactionKinds } from '@parvis/core/rules/news';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { displayByReaction } from '../../config/news';
import type { TranslationKey } from '../../i18n';
import { useFormatters } from '../../lib/formatters';
import { radius } from '../../theme';
import { ApiImage } from '../ApiImage';
import { Column, Row } from '../Flex';
import { Icon, type IconType } from '../Icon';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PostByline } from './PostByline';

// More than three lines hold at the widest layout. A screen reader reads all of it.
const excerptLength = 400;

type Metric = { icon: IconType; label: TranslationKey; value: number };

function listMetrics({ reactionCounts, commentCount, averageRating }: Post): Metric[] {
  const metrics: Metric[] = [
    ...reactionKinds.map((kind) => ({ ...displayByReaction[kind], value: reactionCounts[kind] })),
    { icon: MessageCircle, label: 'Comments', value: commentCount },
    { icon: Star, label: 'Rating', value: averageRating ?? 0 },
  ];
  return metrics.filter(({ value }) => value > 0);
}

type Props = { post: Post };

export const PostCard = memo(function PostCard({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const metrics = listMetrics(post);
  return (
    <Touchable onPress={() => navigation.navigate('Post', { id: post.id })} style={styles.card}>
      <SectionCard style={styles.content}>
        <PostByline post={post} />
        <Column gap="xs">
          <Text variant="title">{post.title}</Text>
          <Text color="secondaryText" numberOfLines={3}>
            {post.body.slice(0, excerptLength).replace(/\s+/g, ' ')}
          </Text>
        </Column>
        {post.imageUrl !== null && (
          <ApiImage
            url={post.imageUrl}
            label=""
            size="medium"
            offline={post.status === 'published'}
            style={styles.image}
          />
        )}
        {metrics.length > 0 && (
          <Row gap="md" wrap>
            {metrics.map(({ icon, label, value }) => (
              <Row key={label} gap="xs" role="img" aria-label={`${t(label)}: ${formatNumber(value)}`}>
                <Icon icon={icon} color="mutedText" size={16} />
                <Text variant="caption" color="mutedText">
                  {formatNumber(value)}
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </SectionCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl },
  content: { gap: 12, paddingTop: 12 },
  image: { width: '100%', aspectRatio: 2, maxHeight: 280, borderRadius: radius.md },
});
