/** For each path prefix, selects a demo record and, unless HR may open it, a user who may. */
const recordQueryByPrefix = {
  'advance-requests': `select id, user_id from approvals where status = 'paid'`,
  benefits: 'select id, user_id from benefits',
  'card-transactions':
    'select card_transactions.id, user_id from card_transactions join cards on cards.id = card_id',
  deals: 'select id from deals where photo_id is not null',
  'direct-messages':
    'select recipient_id as id, created_by as user_id from groups where recipient_id is not null',
  events: 'select id from events order by start_at desc',
  'expense-lines': 'select id, user_id from expense_lines where report_id is null',
  'expense-reports': `select id from approvals where subject_type = 'expense_report' and status = 'manager_approved'`,
  groups: 'select id, created_by as user_id from groups order by last_sequence desc',
  'hr/cards': 'select id from cards',
  'hr/imports': `select 'people' as id`,
  'hr/people': `select id from users where role = 'manager'`,
  pages: 'select id from company_pages',
  'payout-runs': 'select id from payout_runs',
  people: `select id from users where role = 'manager'`,
  pools: 'select id, owner_id as user_id from pools order by deadline desc',
  posts: `select id from posts where type = 'product' and status = 'published'`,
  rides: 'select id, driver_id as user_id from rides order by depart_at desc',
  'unfiled-receipts': `with receipt as (
    insert into unfiled_receipts (id, user_id, receipt_id, status)
    select gen_random_uuid(), user_id, receipt_id, 'incomplete' from expense_lines where receipt_id is not null limit 1
    returning id, user_id) select * from receipt`,
  surveys: `select id from surveys where status = 'open' order by closes_at desc`,
};

export async function resolveVisit({ server, people }, { path, access }) {
  const [prefix, parameter] = path.split('/:');
  if (!parameter) return { url: path, viewer: access ? people.hr : people.employee };
  const [{ id, userId }] = await server.runSql(people.hr, `${recordQueryByPrefix[prefix]} limit 1`);
  return {
    url: path.replace(/:\w+/, id),
    viewer: Object.values(people).find((person) => person.id === userId) ?? people.hr,
  };
}
