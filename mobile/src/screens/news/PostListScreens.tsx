import { type PostStatus, postStatuses } from '@parvis/core/rules/news';
import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/fields/SearchBox';
import { PostCard } from '../../components/news/PostCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TranslationKey } from '../../i18n';
import { usePosts } from '../../services/news';
import { ListPage, type ListPageProps } from '../../templates/ListPage';

const emptyMessageByStatus: Record<PostStatus, TranslationKey> = {
  published: 'Your company’s posts will appear here.',
  draft: 'Save a post as a draft to finish it later.',
  archived: 'Archive a post to take it out of the feed.',
};

type ListProps = Pick<ListPageProps<never>, 'addButton'> & { status: PostStatus; tabs?: ReactNode };

function PostList({ status, tabs, addButton }: ListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePosts(status, search);
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <>
          {tabs}
          <SearchBox label={t('Search posts')} value={search} onChange={setSearch} />
        </>
      }
      renderItem={(post) => <PostCard post={post} />}
      empty={
        search.trim() === ''
          ? { icon: Newspaper, title: t('No posts here'), message: t(emptyMessageByStatus[status]) }
          : { icon: SearchX, title: t('Nothing matches your search') }
      }
      addButton={addButton}
    />
  );
}

export function PostSearchScreen(): ReactNode {
  return <PostList status="published" />;
}

type Props = { status?: PostStatus };

export function ManagePostsScreen({ status: statusParam }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = postStatuses.find((name) => name === statusParam) ?? 'published';
  const tabs = (
    <SegmentedControl<PostStatus>
      value={status}
      options={[
        { value: 'published', label: t('Published') },
        { value: 'draft', label: t('Drafts') },
        { value: 'archived', label: t('Archived') },
      ]}
      onChange={(value) => navigation.navigate('Main', { screen: 'ManagePosts', params: { status: value } })}
    />
  );
  return (
    <PostList
      status={status}
      tabs={tabs}
      addButton={{ label: t('New post'), onPress: () => navigation.navigate('NewPost') }}
    />
  );
}
