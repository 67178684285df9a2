import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/news/PostCard';
import { useProfile } from '../../context/ProfileContext';
import { useHasNewPost, useHome } from '../../services/overview';
import { ListPage } from '../../templates/ListPage';
import { FeedHeader } from './FeedHeader';
import { Greeting } from './Greeting';
import { HomeHighlights } from './HomeHighlights';
import { HomeTiles } from './HomeTiles';
import { FirstStepCard } from './FirstStepCard';
import { useIsOnlyUser } from '../../services/directory';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHr = useProfile().role === 'hr';
  const { query, home, posts = [], refreshHome } = useHome();
  const hasNewPost = useHasNewPost(posts, query.dataUpdatedAt);
  const isOnlyUser = useIsOnlyUser(isHr && home !== undefined && posts.length === 0);
  const publishAction = isHr
    ? { label: t('Publish'), onPress: () => navigation.navigate('NewPost') }
    : undefined;
  return (
    <ListPage
      query={query}
      items={posts}
      onRefresh={refreshHome}
      header={
        <>
          <Greeting />
          {home && (
            <>
              {isOnlyUser ? <FirstStepCard /> : <HomeTiles home={home} />}
              <HomeHighlights home={home} />
              <FeedHeader
                publishAction={posts.length > 0 ? publishAction : undefined}
                hasNewPost={hasNewPost}
                onRefresh={refreshHome}
              />
            </>
          )}
        </>
      }
      renderItem={(post) => <PostCard post={post} />}
      empty={{
        icon: Newspaper,
        title: t('No news yet'),
        message: isHr
          ? t('Write the first post. Everyone will be notified.')
          : t('Your company’s posts will appear here.'),
        action: publishAction,
      }}
    />
  );
}
