import type { PostComment } from '@parvis/core/api/news';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ActionBar';
import { ListCard } from '../../components/ListCard';
import { PersonRow } from '../../components/PersonRow';
import { RowMenu } from '../../components/RowMenu';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useFeedbackCommands } from '../../services/news';

type Props = { comment: PostComment };

export function CommentCard({ comment: { id, postId, author, text, createdAt, actions } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const { deleteComment } = useFeedbackCommands(postId);
  const deleteAction: Action = {
    label: t('Delete'),
    variant: 'danger',
    confirmation: { title: t('Delete this comment?'), message: t('This cannot be undone.') },
    run: () => deleteComment(id),
  };
  return (
    <ListCard>
      <PersonRow
        person={author}
        caption={formatAge(createdAt)}
        onPress={() => navigation.navigate('Colleague', { id: author.id })}
        trailing={
          <RowMenu
            title={t('Comment by {{name}}', { name: author.name })}
            actions={[actions.includes('delete') && deleteAction]}
          />
        }
      />
      <Text selectable>{text}</Text>
    </ListCard>
  );
}
