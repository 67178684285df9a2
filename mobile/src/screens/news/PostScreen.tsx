import type { Post } from '@parvis/core/api/news';
import { acceptsOpinions } from '@parvis/core/rules/news';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiImage } from '../../components/ApiImage';
import { PostByline } from '../../components/news/PostByline';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useHeaderAction } from '../../layout/headerOptions';
import { useIsOnline } from '../../lib/connectivity';
import { useComments, usePost, usePostCommands } from '../../services/news';
import { ListPage } from '../../templates/ListPage';
import { radius } from '../../theme';
import { CommentCard } from './CommentCard';
import { CommentForm } from './CommentForm';
import { OpinionSection } from './OpinionSection';
import { ReactionBar } from './ReactionBar';
import { LinkedText } from '../../components/LinkedText';

/** Uncropped, unlike the feed's. Offline it uses the size that the feed has cached. */
function PostImage({ url, title }: { url: string; title: string }): ReactNode {
  const isOnline = useIsOnline();
  const [aspectRatio, setAspectRatio] = useState(2);
  return (
    <ApiImage
      url={url}
      label={title}
      size={isOnline ? 'preview' : 'medium'}
      offline={!isOnline}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

function PostDetail({ post, onRefresh }: { post: Post; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, actions, status } = post;
  const commentsQuery = useComments(id);
  const { publishPost, archivePost, deletePost } = usePostCommands();
  const isDraft = status === 'draft';
  useHeaderAction(
    actions.includes('edit')
      ? { icon: Pencil, label: t('Edit post'), onPress: () => navigation.navigate('EditPost', { id }) }
      : null,
  );

  const header = (
    <>
      {isDraft && <Notice message={t('This is a draft. Only HR can see it.')} />}
      {status === 'archived' && <Notice message={t('This post is archived. Only HR can see it.')} />}
      <SectionCard>
        <PostByline post={post} />
        <Text role="heading" aria-level={2} variant="heading" selectable>
          {post.title}
        </Text>
        {post.imageUrl !== null && <PostImage url={post.imageUrl} title={post.title} />}
        <LinkedText text={post.body} selectable />
        {!isDraft && <ReactionBar post={post} />}
      </SectionCard>
      {!isDraft && acceptsOpinions(post.type) && <OpinionSection post={post} />}
      {!isDraft && (
        <SectionTitle
          title={
            post.commentCount > 0 ? t('{{count}} comments', { count: post.commentCount }) : t('Comments')
          }
        />
      )}
      {actions.includes('comment') && <CommentForm postId={id} />}
    </>
  );
  return (
    <ListPage
      query={commentsQuery}
      items={commentsQuery.data}
      onRefresh={() => Promise.all([onRefresh(), commentsQuery.refetch()])}
      header={header}
      renderItem={(comment) => <CommentCard comment={comment} />}
      empty={isDraft ? null : { icon: MessageCircle, title: t('No comments yet') }}
      actions={[
        actions.includes('delete') && {
          label: t('Delete'),
          variant: 'danger',
          confirmation: { title: t('Delete this post?'), message: t('This cannot be undone.') },
          run: () => deletePost(id).then(() => navigation.goBack()),
        },
        actions.includes('archive') && {
          label: t('Archive'),
          variant: 'secondary',
          confirmation: {
            title: t('Archive this post?'),
            message: t('It leaves the feed. You can publish it again later.'),
          },
          run: () => archivePost(id),
        },
        actions.includes('publish') && {
          label: t('Publish'),
          confirmation: {
            title: t('Publish this post?'),
            message: isDraft
              ? t('Everyone is notified of it when you publish.')
              : t('It returns to the feed at its original date.'),
          },
          run: () => publishPost(id),
        },
      ]}
    />
  );
}

type Props = { id: string };

export function PostScreen({ id }: Props): ReactNode {
  const query = usePost(id);
  return (
    <QueryState query={query}>{(post) => <PostDetail post={post} onRefresh={query.refetch} />}</QueryState>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', maxHeight: 640, borderRadius: radius.md },
});
