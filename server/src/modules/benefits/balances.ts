import { defaultTitleByBenefitKind } from '@parvis/core/messages/benefits';
import type { BenefitKind } from '@parvis/core/rules/benefits';
import { foldText } from '@parvis/core/rules/text';
import { type Selectable, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { acquireLock } from '../../platform/database/locks';
import type { Tables } from '../../schema/tables';
import { publishBenefitChange } from './benefits';

/** The caller validates each field, and that `userId` is in the company. */
export type BalanceRow = {
  userId: string;
  kind: BenefitKind;
  /** Compared without case or accents. When omitted or empty, the row may match a balance of any title. */
  title?: string;
  balanceCents: number;
  /** When omitted, the stored date is kept; `null` clears it. */
  validUntil?: string | null;
};

export type BalanceOutcome = 'created' | 'changed' | 'unchanged';

type StoredBalance = Pick<
  Selectable<Tables['benefits']>,
  'id' | 'userId' | 'kind' | 'title' | 'balanceCents' | 'validUntil'
>;

/** `id` is `null` when the benefit does not exist yet. */
type PlannedBalance = Omit<StoredBalance, 'id'> & { id: string | null; outcome: BalanceOutcome };

function getMatchKey({ userId, kind, title }: Pick<StoredBalance, 'userId' | 'kind' | 'title'>): string {
  return `${userId}:${kind}:${foldText(title)}`;
}

/** Each user's benefits are listed newest first. */
async function loadBalancesByUserId(
  { db }: Context,
  rows: BalanceRow[],
): Promise<Map<string, StoredBalance[]>> {
  const balancesByUserId = new Map<string, StoredBalance[]>(rows.map(({ userId }) => [userId, []]));
  const balances = await db
    .selectFrom('benefits')
    .select(['id', 'userId', 'kind', 'title', 'balanceCents', 'validUntil'])
    .where(sql<boolean>`user_id in (select unnest(${[...balancesByUserId.keys()]}::uuid[]))`)
    .where(isAnyOf('kind', [...new Set(rows.map(({ kind }) => kind))]))
    .orderBy('sequence', 'desc')
    .execute();
  for (const balance of balances) balancesByUserId.get(balance.userId)?.push(balance);
  return balancesByUserId;
}

function getOutcome(stored: StoredBalance | undefined, next: Omit<StoredBalance, 'id'>): BalanceOutcome {
  if (!stored) return 'created';
  return stored.balanceCents === next.balanceCents && stored.validUntil === next.validUntil
    ? 'unchanged'
    : 'changed';
}

async function planBalances(context: UserContext, rows: BalanceRow[]): Promise<PlannedBalance[]> {
  const balancesByUserId = await loadBalancesByUserId(context, rows);
  const keyedRows = rows.map((row) => {
    const title = row.title || defaultTitleByBenefitKind[row.kind][context.language];
    return { row, title, key: getMatchKey({ ...row, title }) };
  });
  const lastIndexByKey = new Map(keyedRows.map(({ key }, index) => [key, index]));

  function findStoredBalance(row: BalanceRow, key: string): StoredBalance | undefined {
    const candidates = balancesByUserId.get(row.userId)?.filter(({ kind }) => kind === row.kind) ?? [];
    const exactMatch = candidates.find((candidate) => getMatchKey(candidate) === key);
    if (exactMatch || row.title) return exactMatch;
    // An untitled row updates the newest balance that no other row names.
    return candidates.find(
      (candidate) => candidate.balanceCents !== null && !lastIndexByKey.has(getMatchKey(candidate)),
    );
  }

  return keyedRows.map(({ row, title, key }, index) => {
    const stored = findStoredBalance(row, key);
    const { userId, kind, balanceCents, validUntil = stored?.validUntil ?? null } = row;
    const next = { userId, kind, title, balanceCents, validUntil };
    const isSuperseded = lastIndexByKey.get(key) !== index;
    return {
      ...next,
      id: stored?.id ?? null,
      outcome: isSuperseded ? 'unchanged' : getOutcome(stored, next),
    };
  });
}

/** Returns what `upsertBalances` would do to each of `rows`, by index. */
export async function previewBalances(context: UserContext, rows: BalanceRow[]): Promise<BalanceOutcome[]> {
  return (await planBalances(context, rows)).map(({ outcome }) => outcome);
}

/**
 * Creates or updates one balance for each of `rows`, and returns their outcomes by index. Of several rows
 * for one benefit, the last applies. The caller records the audit entry.
 */
export async function upsertBalances(context: UserContext, rows: BalanceRow[]): Promise<BalanceOutcome[]> {
  await acquireLock(context, 'benefit_balances');
  const plan = await planBalances(context, rows);
  const writes = plan.filter(({ outcome }) => outcome !== 'unchanged');
  if (writes.length > 0) {
    await sql`
      insert into benefits (id, user_id, kind, title, balance_cents, valid_until, updated_at)
      select coalesce(id, gen_random_uuid()), "userId", kind, title, "balanceCents", "validUntil", ${context.now}
      from json_to_recordset(${JSON.stringify(writes)})
        as balance(id uuid, "userId" uuid, kind text, title text, "balanceCents" bigint, "validUntil" date)
      on conflict (company_id, id) do update set
        balance_cents = excluded.balance_cents, valid_until = excluded.valid_until, updated_at = excluded.updated_at
    `.execute(context.db);
    await publishBenefitChange(
      context,
      writes.map(({ userId }) => userId),
    );
  }
  return plan.map(({ outcome }) => outcome);
}
