import type { ModerationItem } from '@parvis/core/api/moderation';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { getFileUrl } from '../files/downloads';
import { toPerson } from '../people/directory';

type ReportedRow = Omit<ModerationItem, 'author' | 'mediaUrl'> & { authorId: string; mediaId: string | null };

const reportedContent = sql<ReportedRow>`(
  select id, 'deal' as type, author_id, title, description as body, 'image' as kind, photo_id as media_id,
    null as duration_sec, null as "group", reports as report_count, '{}' as reasons, reported_at
  from deals where reported_at is not null
  union all
  select messages.id, 'message', user_id, groups.name, body, messages.kind, media_id, duration_sec,
    json_build_object('id', groups.id, 'kind', groups.kind, 'closed', closed), report_count, reasons, reported_at
  from (
    select message_id, count(*) as report_count, min(created_at) as reported_at,
      (array_remove(array_agg(reason order by created_at), ''))[:5] as reasons
    from message_reports where status = 'open' group by message_id) as reports
  join messages on messages.id = message_id
  join groups on groups.id = group_id)`;

export async function listReportedContent(
  { db }: Context,
  pageQuery: PageQuery,
): Promise<Page<ModerationItem>> {
  const query = db
    .selectFrom(reportedContent.as('item'))
    .innerJoin('users', 'users.id', 'item.authorId')
    .selectAll('item')
    .select(['users.name', 'users.photoId']);
  const page = await fetchPage(query, pageQuery, {
    columns: ['item.reportedAt', 'item.id'],
    direction: 'asc',
  });
  return mapPage(page, (row) => ({
    ...row,
    author: toPerson(row.authorId, row.name, row.photoId),
    mediaUrl: getFileUrl(
      row.type === 'deal' ? `/deals/${row.id}/photo` : `/messages/${row.id}/media`,
      row.mediaId,
    ),
  }));
}
