import type { Post } from '@parvis/core/api/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayByPostType } from '../../config/news';
import { useFormatters } from '../../lib/formatters';
import { PersonRow } from '../PersonRow';
import { Pill } from '../Pill';

type Props = { post: Post };

export function PostByline({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { label, tone } = displayByPostType[post.type];
  return (
    <PersonRow
      person={post.author}
      caption={formatAge(post.publishedAt ?? post.updatedAt)}
      trailing={<Pill label={t(label)} tone={tone} />}
    />
  );
}
