import { createHash } from 'node:crypto';
import type { PayoutItem } from '@parvis/core/api/payouts';
import { canSendTransfers, isEeaIban, maskIban } from '@parvis/core/rules/bankDetails';
import {
  calculatePayoutTotals,
  getPayoutMethod,
  type PayeeFlag,
  payeeFlags,
  type PayoutTotals,
} from '@parvis/core/rules/payouts';
import { type RawBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { matchingCharge } from '../cards/matching';
import { listInstalmentItems, listRequestItems, type OwnedItem } from './itemQueries';
import { findCompanyIban } from './settings';

type PayeeRow = {
  id: string;
  name: string;
  email: string;
  photoId: string | null;
  employeeNumber: string | null;
  searchText: string;
  active: boolean;
  monthlyNetSalaryCents: number | null;
  iban: string | null;
  holderName: string | null;
  bankDetailsVersion: number | null;
  paidVersion: number | null;
};

/** Everything that waits for a run, by person. */
export type PayoutPlan = {
  companyIban: string | null;
  canSendTransfers: boolean;
  people: (PayeeRow & { items: PayoutItem[] })[];
};

export type PlannedPayee = PayeeRow &
  PayoutTotals & { items: PayoutItem[]; maskedIban: string | null; flags: PayeeFlag[]; sortKey: string };

const isPayable = sql<boolean>`approvals.status = 'approved' and approvals.payout_run_id is null`;

export function isDeductibleIn(payMonth: string): RawBuilder<boolean> {
  return sql`due_month <= ${payMonth} and instalments.payout_run_id is null`;
}

function listPayeeRows({ db }: Context, userIds: string[]): Promise<PayeeRow[]> {
  return db
    .selectFrom('users')
    .leftJoin('bankDetails', 'bankDetails.userId', 'users.id')
    .select([
      'id',
      'name',
      'email',
      'photoId',
      'employeeNumber',
      'searchText',
      'active',
      'monthlyNetSalaryCents',
    ])
    .select(['iban', 'holderName', 'version as bankDetailsVersion', 'paidVersion'])
    .where(isAnyOf('users.id', userIds))
    .orderBy('id')
    .execute();
}

/** A statement can arrive after the approval, so the reviewers may not have seen the match. */
async function listReportIdsMatchingCharges({ db }: Context): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from approvals
    where subject_type = 'expense_report' and ${isPayable} and (
      select true from cards, expense_lines
      where cards.user_id = approvals.user_id and report_id = approvals.id and paid_with = 'own'
        and ${matchingCharge} is not null
      limit 1)`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

function groupByUserId(items: OwnedItem[]): Map<string, OwnedItem[]> {
  const itemsByUserId = new Map<string, OwnedItem[]>(items.map(({ userId }) => [userId, []]));
  for (const item of items) itemsByUserId.get(item.userId)?.push(item);
  return itemsByUserId;
}

/** Takes no lock. Instalments are included only when `payMonth` is given, overdue ones too. */
export async function planPayout(context: UserContext, payMonth: string | null): Promise<PayoutPlan> {
  const companyIban = await findCompanyIban(context);
  const canSend = canSendTransfers({ currency: context.company.currency, iban: companyIban });
  const requests = await listRequestItems(context, isPayable);
  const instalments = payMonth ? await listInstalmentItems(context, isDeductibleIn(payMonth)) : [];
  const matchingReportIds = await listReportIdsMatchingCharges(context);
  const itemsByUserId = groupByUserId([...requests, ...instalments]);

  const people = (await listPayeeRows(context, [...itemsByUserId.keys()])).map((row) => {
    const canReceiveTransfer = canSend && row.iban !== null && isEeaIban(row.iban);
    const items = (itemsByUserId.get(row.id) ?? []).map(
      ({ id, kind, requestId, title, dueMonth, amountCents }) => ({
        id,
        kind,
        requestId,
        title,
        dueMonth,
        amountCents,
        method: getPayoutMethod({ kind, amountCents }, { active: row.active, canReceiveTransfer }),
        matchesCardCharge: matchingReportIds.has(id),
      }),
    );
    return { ...row, items };
  });
  return { companyIban, canSendTransfers: canSend, people };
}

/** Changes whenever an item, the way it is paid or the account that it is paid to changes. */
export function calculateFingerprint({ people }: PayoutPlan): string {
  const content = people.map(({ bankDetailsVersion, items }) => [
    bankDetailsVersion,
    items.map(({ id, method }) => id + method),
  ]);
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}

function listPayeeFlags(
  plan: PayoutPlan,
  row: PayeeRow,
  items: PayoutItem[],
  totals: PayoutTotals,
): PayeeFlag[] {
  const lacksAccount =
    plan.canSendTransfers &&
    items.some(({ method }) => method === 'payroll' || (method === 'manual' && row.active));
  const isRaised: Record<PayeeFlag, boolean> = {
    bank_details_outdated: false,
    bank_details_changed: totals.transferCents > 0 && row.bankDetailsVersion !== row.paidVersion,
    matches_card_charge: items.some(({ matchesCardCharge }) => matchesCardCharge),
    left_company: !row.active,
    deduction_over_salary: totals.deductionCents > (row.monthlyNetSalaryCents ?? Infinity),
    no_bank_details: lacksAccount && row.iban === null,
    bank_outside_eea: lacksAccount && row.iban !== null,
  };
  return payeeFlags.filter((flag) => isRaised[flag]);
}

/** Lists the people who have an item that `isIncluded` accepts, by their most urgent flag and then by name. */
export function listPlannedPayees(
  plan: PayoutPlan,
  isIncluded: (item: PayoutItem) => boolean = () => true,
): PlannedPayee[] {
  const payees = plan.people.map((row) => {
    const items = row.items.filter(isIncluded);
    const totals = calculatePayoutTotals(items);
    const flags = listPayeeFlags(plan, row, items, totals);
    const flagIndex = flags[0] ? payeeFlags.indexOf(flags[0]) : payeeFlags.length;
    return {
      ...row,
      ...totals,
      items,
      flags,
      maskedIban: row.iban && maskIban(row.iban),
      sortKey: `${flagIndex} ${row.searchText} ${row.id}`,
    };
  });
  return payees
    .filter(({ items }) => items.length > 0)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}
