import type { ExpenseCategory, PaymentMethod } from '@parvis/core/rules/expenses';
import { calculateDisplayRate, formatDecimal } from '@parvis/core/rules/money';
import { type RawBuilder, sql } from 'kysely';
import { type Context, getCompanyToday } from '../../platform/context';
import type { JournalEntry, Posting } from './snapshot';

/** An expense line or a card refund, whose amounts are negative. */
export type CostRow = Pick<
  JournalEntry,
  'date' | 'documentId' | 'name' | 'employeeNumber' | 'description'
> & {
  id: string;
  isRefund: boolean;
  paidWith: PaymentMethod;
  isLinked: boolean;
  originalCents: number;
  currency: string;
  /** What it costs the company now. */
  costCents: number;
  /** What earlier runs have posted for it, or null if it was in none. */
  postedCents: number | null;
  /** The reviewed line. A refund has the line of its purchase, or null. */
  line: {
    category: ExpenseCategory;
    amountCents: number;
    convertedCents: number;
    vatCents: number | null;
    rate: string | null;
  } | null;
};

// A source that an open run has posted waits for that run, since a cancellation would void the posting.
const postedAmounts = sql`(
  select source_id, sum(amount_cents)::bigint as posted_cents, bool_and(status = 'confirmed') as is_final
  from payout_card_postings join payout_runs on payout_runs.id = run_id
  where status <> 'cancelled' group by source_id)`;

const lineJson = sql`json_build_object(
  'category', line.category, 'amount_cents', line.amount_cents, 'converted_cents', line.converted_cents,
  'vat_cents', line.vat_cents, 'rate', line.rate::text)`;

const lineCost = sql`case
  when charge.id is null then line.converted_cents
  when charge.status in ('pending', 'settled') then charge.billed_cents
  else 0 end`;

function selectLineCosts(postedCents: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select line.id, line.date, line.report_id as document_id, name, employee_number, line.merchant as description,
      false as is_refund, paid_with, charge.id is not null as is_linked, line.currency, ${lineJson} as line,
      case when charge.currency = line.currency then charge.amount_cents else line.amount_cents end as original_cents,
      ${lineCost} as cost_cents, ${postedCents} as posted_cents
    from expense_lines as line
      join users on users.id = line.user_id
      left join card_transactions as charge on charge.id = line.card_transaction_id`;
}

const correctionQuery = sql<CostRow>`
  ${selectLineCosts(sql`posted_cents`)} join ${postedAmounts} as posted on source_id = line.id
  where is_final and charge.id is not null and ${lineCost} <> posted_cents
  order by line.date, line.sequence`;

const refundQuery = sql<CostRow>`
  select refund.id, refund.date, refund.id as document_id, name, employee_number, refund.merchant as description,
    true as is_refund, 'card' as paid_with, true as is_linked, refund.currency,
    -refund.amount_cents as original_cents, -refund.billed_cents as cost_cents, posted_cents,
    (select ${lineJson} from card_transactions as purchase
      join expense_lines as line on line.card_transaction_id = purchase.id
      join approvals on approvals.id = line.report_id and approvals.status in ('approved', 'reimbursed')
      where purchase.card_id = refund.card_id and purchase.external_id = refund.external_id
        and purchase.kind = 'purchase') as line
  from card_transactions as refund
    join cards on cards.id = refund.card_id
    join users on users.id = cards.user_id
    left join ${postedAmounts} as posted on source_id = refund.id
  where refund.kind = 'refund' and refund.status = 'settled'
    and is_final is not false and -refund.billed_cents <> coalesce(posted_cents, 0)
  order by refund.date, refund.id`;

/** Lists the lines of `reportIds`, the card lines whose charge has changed since they were posted, and the new refunds. */
export async function listUnpostedCosts(context: Context, reportIds: string[]): Promise<CostRow[]> {
  const { db } = context;
  const today = getCompanyToday(context);
  const lines = await sql<CostRow>`
    ${selectLineCosts(sql`null`)} where line.report_id = any(${reportIds}) order by line.date, line.sequence`.execute(
    db,
  );
  const corrections = await correctionQuery.execute(db);
  const refunds = await refundQuery.execute(db);
  return [...lines.rows, ...corrections.rows, ...refunds.rows.filter(({ date }) => date <= today)];
}

function getUnpostedCents({ costCents, postedCents }: CostRow): number {
  return costCents - (postedCents ?? 0);
}

export async function recordCardPostings({ db }: Context, runId: string, costs: CostRow[]): Promise<void> {
  const cardCosts = costs.filter(({ paidWith }) => paidWith === 'card');
  await sql`
    insert into payout_card_postings (run_id, source_id, amount_cents)
    select ${runId}, * from unnest(${cardCosts.map(({ id }) => id)}::uuid[], ${cardCosts.map(getUnpostedCents)}::bigint[])`.execute(
    db,
  );
}

/** The VAT within `costCents`, rounded half up. What exceeds the reviewed amount, such as a tip, bears none. */
function calculateVat({ line }: CostRow, costCents: number): number {
  if (!line?.vatCents) return 0;
  const taxedCents = BigInt(Math.min(Math.abs(costCents), line.convertedCents));
  const divisor = BigInt(line.amountCents);
  return Math.sign(costCents) * Number((taxedCents * BigInt(line.vatCents) + divisor / 2n) / divisor);
}

function listPostings(cost: CostRow): Posting[] {
  const amountCents = getUnpostedCents(cost);
  const vatCents = calculateVat(cost, cost.costCents) - calculateVat(cost, cost.postedCents ?? 0);
  return [
    { account: cost.line?.category ?? 'cardRefunds', amountCents: amountCents - vatCents },
    { account: 'vat', amountCents: vatCents },
    { account: cost.paidWith === 'own' ? 'staff' : 'card', amountCents: -amountCents },
  ];
}

function getRate(
  { line, isLinked, originalCents, currency, costCents }: CostRow,
  companyCurrency: string,
): string | null {
  if (!isLinked) return line?.rate ?? null;
  if (currency === companyCurrency || costCents === 0) return null;
  return calculateDisplayRate(
    formatDecimal(originalCents, currency),
    formatDecimal(costCents, companyCurrency),
  );
}

function getEntryType({ postedCents, isRefund }: CostRow): JournalEntry['type'] {
  if (postedCents !== null) return 'card_correction';
  return isRefund ? 'card_refund' : 'expense';
}

export function toExpenseEntry(context: Context, cost: CostRow): JournalEntry {
  const { documentId, name, employeeNumber, description, paidWith, currency } = cost;
  const type = getEntryType(cost);
  return {
    type,
    // The period of the original entry may be closed.
    date: type === 'card_correction' ? getCompanyToday(context) : cost.date,
    documentId,
    name,
    employeeNumber,
    description,
    purchase: {
      source: paidWith === 'card' && !cost.isLinked ? 'unlinked_card' : paidWith,
      amountCents: cost.originalCents,
      currency,
      rate: getRate(cost, context.company.currency),
    },
    postings: listPostings(cost),
  };
}
