import type { Post } from '@parvis/core/api/news';
import { postLimits, ratings } from '@parvis/core/rules/news';
import { validateLength } from '@parvis/core/rules/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { RatingField } from '../../components/news/Stars';
import { Notice } from '../../components/Notice';
import { useField } from '../../lib/forms';
import { useFeedbackCommands } from '../../services/news';
import { FormModal } from '../../templates/FormModal';

type Props = { post: Post; onClose: () => void };

export function OpinionModal({ post: { id, myOpinion }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { setOpinion } = useFeedbackCommands(id);
  const form = useForm({
    defaultValues: { rating: myOpinion?.rating ?? 0, comment: myOpinion?.comment ?? '' },
  });
  const ratingField = useField(form, 'rating', (rating) =>
    ratings.includes(rating) ? null : { code: 'post_rating_required' },
  );
  const commentField = useField(form, 'comment', (text) => validateLength(text, postLimits.commentLength));
  return (
    <FormModal
      title={t('Your opinion')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={setOpinion}
      onClose={onClose}
    >
      <RatingField {...ratingField} label={t('Rating')} />
      <TextField {...commentField} label={t('Comment (optional)')} lineCount={3} />
      <Notice
        message={t('Colleagues see only the average. HR sees your rating and your comment, with your name.')}
      />
    </FormModal>
  );
}
