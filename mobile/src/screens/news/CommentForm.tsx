import { postLimits } from '@parvis/core/rules/news';
import { validateLength } from '@parvis/core/rules/text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../lib/connectivity';
import { useFormatters } from '../../lib/formatters';
import { createId } from '../../lib/ids';
import { useTaskRunner } from '../../lib/taskRunner';
import { useFeedbackCommands } from '../../services/news';
import { LeaveGuard } from '../../components/LeaveGuard';

function createEmptyComment(): { id: string; text: string } {
  return { id: createId(), text: '' };
}

type Props = { postId: string };

export function CommentForm({ postId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useFormatters();
  const isOnline = useIsOnline();
  const { createComment } = useFeedbackCommands(postId);
  const { runTask, runningTaskName, error } = useTaskRunner();
  const [comment, setComment] = useState(createEmptyComment);
  const hasText = comment.text.trim() !== '';
  const isSending = runningTaskName !== null;
  const violation = validateLength(comment.text, postLimits.commentLength);

  async function sendComment(): Promise<void> {
    await createComment(comment);
    setComment(createEmptyComment());
  }

  return (
    <>
      <TextField
        label={t('Add a comment')}
        value={comment.text}
        onChange={(text) => setComment({ ...comment, text })}
        lineCount={2}
        readOnly={isSending}
        error={violation ? formatViolation(violation) : error?.message}
        hint={isOnline ? undefined : t('Some actions need a connection.')}
        trailing={
          <IconButton
            icon={SendHorizontal}
            color="primaryText"
            label={t('Send the comment')}
            disabled={!hasText || violation !== null || isSending || !isOnline}
            onPress={() => runTask('send', sendComment)}
          />
        }
      />
      <LeaveGuard isDirty={hasText} />
    </>
  );
}
