import { billedStatuses } from '@parvis/core/rules/cards';
import { addDays } from '@parvis/core/rules/dates';
import { getReminderCutoff } from '@parvis/core/rules/reminders';
import { type RawBuilder, sql } from 'kysely';
import { type Context, getCompanyToday, type Scope } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { acquireLock } from '../../platform/database/locks';
import { fetchPage } from '../../platform/database/pagination';
import type { Job } from '../../platform/jobs';
import type { NewNotification } from '../../schema/foundation';
import { createNotifications } from '../notifications/delivery';

const batchSize = 200;
// Keeps the job's cost independent of the length of a card's history.
const maxChargeAgeDays = 90;

type Charge = { id: string; merchant: string; amountCents: number; currency: string };

/**
 * In a query on `cards`: the overdue charges with neither a line nor a reminder.
 * A statement's rows are old on arrival, so their delay runs from the import's notification.
 */
function selectOverdueCharges(context: Context): RawBuilder<Charge[]> {
  const cutoff = getReminderCutoff(context.now);
  return sql`(
    select coalesce(json_agg(charge), '[]') from (
      select id, merchant, amount_cents, currency from card_transactions
      where card_id = cards.id and date >= ${addDays(getCompanyToday(context), -maxChargeAgeDays)} and at <= ${cutoff}
        and kind = 'purchase' and ${isOneOfLiterals('status', billedStatuses)} and amount_cents > 0 and billed_cents > 0
        and not exists (select from expense_lines where card_transaction_id = card_transactions.id)
        and not exists (select from charge_reminders where card_transaction_id = card_transactions.id)
        and (source = 'issuer' or not exists (
          select from notifications
          where user_id = cards.user_id and kind = 'card_statement_imported' and created_at > ${cutoff}))) as charge)`;
}

function toReminder(cardId: string, charges: Charge[]): NewNotification {
  const onlyCharge = charges.length === 1 ? charges[0] : undefined;
  if (!onlyCharge)
    return {
      kind: 'card_expenses_overdue',
      params: { count: charges.length },
      targetType: 'card',
      targetId: cardId,
    };
  const { id, merchant, amountCents, currency } = onlyCharge;
  return {
    kind: 'card_expense_overdue',
    params: { merchant, amount: { cents: amountCents, currency } },
    targetType: 'card_transaction',
    targetId: id,
  };
}

/** Reminds the holders of one page of cards, and returns the next page's cursor. */
async function createReminders(context: Context, cursor: string | undefined): Promise<string | undefined> {
  await acquireLock(context, 'charge-reminders');
  const query = context.db
    .selectFrom('cards')
    .select(['id', 'userId', selectOverdueCharges(context).as('charges')]);
  const page = await fetchPage(query, { limit: batchSize, cursor }, { columns: ['id'], direction: 'asc' });

  const cards = page.items.filter(({ charges }) => charges.length > 0);
  const chargeIds = cards.flatMap(({ charges }) => charges.map(({ id }) => id));
  await sql`insert into charge_reminders (card_transaction_id) select unnest(${chargeIds}::uuid[])`.execute(
    context.db,
  );
  await createNotifications(
    context,
    cards.map(({ id, userId, charges }) => ({ ...toReminder(id, charges), userId })),
  );
  return page.nextCursor ?? undefined;
}

async function remindCardholders(scope: Scope): Promise<void> {
  let cursor: string | undefined;
  do {
    cursor = await scope.transact((context) => createReminders(context, cursor));
  } while (cursor);
}

export const cardholderReminderJob: Job = {
  name: 'remind_cardholders',
  hourly: true,
  run: remindCardholders,
};
