import { defaultTitleByBenefitKind } from '@parvis/core/messages/benefits';
import { foldText } from '@parvis/core/rules/text';
import type { UserContext } from '../../platform/context';
import { type BalanceRow, previewBalances, upsertBalances } from '../benefits/balances';
import { listAllUsers } from '../people/hierarchy';
import { createDuplicateValidator } from './duplicateRows';
import type { BalanceRecord } from './parsing/benefitFormat';
import { createPersonLookup, type KnownPerson, type PersonLookup, validateSingleMatch } from './personLookup';
import type { Findings, ImportPlan, ParsedFile, PlannedRow, RowError } from './types';

/** Matches on the employee number, else on the address. The name is used only when the row has neither. */
function findOwner(
  lookup: PersonLookup<KnownPerson>,
  { row, employeeNumber, email, name }: BalanceRecord,
): KnownPerson | RowError {
  const numberMatches = lookup.findByNumber(employeeNumber);
  const emailMatches = lookup.findByEmail(email);
  if (numberMatches.length > 0 && emailMatches.some((person) => !numberMatches.includes(person))) {
    return { row, column: 'email', value: email, violation: { code: 'import_person_mismatch' } };
  }
  const nameMatches = employeeNumber || email ? [] : lookup.findByName(name);
  const matches = [emailMatches, numberMatches, nameMatches].find(({ length }) => length > 0) ?? [];
  const violation = validateSingleMatch(matches);
  if (!violation) return matches[0] as KnownPerson;
  if (employeeNumber) return { row, column: 'employeeNumber', value: employeeNumber, violation };
  return { row, column: email || !name ? 'email' : 'name', value: email ?? name, violation };
}

export async function planBenefitImport(
  context: UserContext,
  { records }: ParsedFile<BalanceRecord>,
): Promise<ImportPlan> {
  const lookup = createPersonLookup(await listAllUsers(context));
  const validateUniqueBalance = createDuplicateValidator();
  const findings: Findings = { rows: [], errors: [], questions: {} };
  const items: { balance: BalanceRow; summary: Omit<PlannedRow, 'outcome'> }[] = [];

  for (const record of records) {
    // Until the question is answered, the preview shows the most common kind.
    const { row, kind = 'meal_voucher', title, balanceCents, validUntil } = record;
    if (!record.kind) findings.questions.benefitKind = { code: 'import_benefit_kind_required' };
    const owner = findOwner(lookup, record);
    const detail = title ?? defaultTitleByBenefitKind[kind][context.language];
    const summary = {
      row,
      detail,
      date: validUntil,
      amount: { cents: balanceCents, currency: context.company.currency },
    };
    if ('violation' in owner) {
      findings.errors.push(owner);
      findings.rows.push({ ...summary, label: record.name ?? owner.value ?? '', outcome: 'refused' });
    } else if (owner.active) {
      const violation = validateUniqueBalance(`${owner.id}:${kind}:${foldText(detail)}`, row);
      if (violation) findings.errors.push({ row, violation });
      items.push({
        balance: { userId: owner.id, kind, title, balanceCents, validUntil },
        summary: { ...summary, label: owner.name },
      });
    } else {
      findings.rows.push({ ...summary, label: owner.name, outcome: 'skipped', skipReason: 'inactivePerson' });
    }
  }

  const balances = items.map(({ balance }) => balance);
  const outcomes = await previewBalances(context, balances);
  const rows = items.map(({ summary }, index) => ({ ...summary, outcome: outcomes[index] ?? 'unchanged' }));
  return { ...findings, rows: [...findings.rows, ...rows], apply: () => upsertBalances(context, balances) };
}
