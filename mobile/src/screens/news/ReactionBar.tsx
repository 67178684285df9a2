import type { Post } from '@parvis/core/api/news';
import { reactionKinds } from '@parvis/core/rules/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/fields/ChoiceField';
import { Column, Row } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { displayByReaction } from '../../config/news';
import { useIsOnline } from '../../lib/connectivity';
import { useFormatters } from '../../lib/formatters';
import { useTaskRunner } from '../../lib/taskRunner';
import { useFeedbackCommands } from '../../services/news';

type Props = { post: Post };

export function ReactionBar({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const { setReaction } = useFeedbackCommands(post.id);
  const { runTask, runningTaskName, error } = useTaskRunner();
  const canReact = isOnline && runningTaskName === null && post.actions.includes('react');
  return (
    <Column gap="sm">
      <Row wrap>
        {reactionKinds.map((kind) => {
          const { label, icon } = displayByReaction[kind];
          const count = post.reactionCounts[kind];
          const isSelected = post.myReaction === kind;
          return (
            <Chip
              key={kind}
              role="checkbox"
              icon={icon}
              label={count > 0 ? `${t(label)} ${formatNumber(count)}` : t(label)}
              selected={isSelected}
              disabled={!canReact}
              onPress={() => runTask(kind, () => setReaction(isSelected ? null : kind))}
            />
          );
        })}
      </Row>
      {error && <Notice tone="danger" message={error.message} />}
    </Column>
  );
}
