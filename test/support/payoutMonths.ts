import fc from 'fast-check';
import { extendSessions } from '../../dev/server/localServer';
import {
  createApprovedAdvance,
  deferInstalment,
  getAdvance,
  payAdvance,
  repayInstalment,
  setSalary,
} from './advances';
import { issueCard } from './cards';
import { createApprovedReport, setRate } from './expenses';
import { cancelRun, confirmRun, createPayoutTeam, createRun, ibans, setBankDetails } from './payouts';
import type { TestServer } from './testServer';

const amountArbitrary = fc.integer({ min: 10, max: 20_00 });
const lineArbitrary = fc.record({
  amountCents: amountArbitrary,
  vatPercent: fc.constantFrom(0, 9, 17),
  kind: fc.constantFrom('own', 'foreign', 'linkedCard', 'unlinkedCard'),
});

/** Resolves with null when the API refuses `request`, as it does for the loser of a race. */
function ignoreRefusal(request: Promise<unknown>) {
  return request.catch((error) => {
    if (![409, 422].includes(error.status)) throw error;
    return null;
  });
}

function pickItem(items, index: number) {
  return items[index % items.length];
}

async function listOpenRuns(hr) {
  return (await hr.call('GET /payout-runs', { query: { status: 'open', limit: 100 } })).items;
}

async function toLineFields({ card, charges }, isCardholder: boolean, { amountCents, vatPercent, kind }) {
  const fields = { amountCents, vatCents: Math.floor((amountCents * vatPercent) / 100) };
  if (kind === 'own') return fields;
  if (kind === 'foreign') return { ...fields, currency: 'GBP' };
  if (kind === 'unlinkedCard' || !isCardholder) return { ...fields, paidWith: 'card' };
  charges.push(await card.makeCharge(amountCents));
  return { ...fields, cardTransactionId: charges.at(-1).id };
}

async function recordManualPayment({ manuallyPaidIds }, id: string, payment: Promise<unknown>) {
  if (!(await ignoreRefusal(payment))) return;
  if (manuallyPaidIds.has(id)) throw new Error(`${id} was paid by hand twice`);
  manuallyPaidIds.add(id);
}

const staffSteps = {
  async fileReport(state, { index, lines }) {
    const party = pickItem(state.parties, index);
    const lineFields = [];
    for (const line of lines) lineFields.push(await toLineFields(state, party === state.parties[0], line));
    state.reports.push(await createApprovedReport(party, lineFields));
  },
  async requestAdvance({ parties, advances }, { index, amountCents, months }) {
    const terms = { type: months === 1 ? 'advance' : 'loan', amountCents, months };
    const advance = await ignoreRefusal(createApprovedAdvance(pickItem(parties, index), terms));
    if (advance) advances.push(advance);
  },
  async reportCardEvent({ card, charges }, { index, amountCents, eventType }) {
    if (charges.length > 0)
      await card.reportEvent(eventType, pickItem(charges, index).externalId, amountCents);
  },
};

const hrSteps = {
  createRun: ({ reports }, hr, index) =>
    createRun(hr, { excludedIds: reports.slice(index % 8, (index % 8) + 1).map(({ id }) => id) }),
  closeMonth: ({ payMonth }, hr) => createRun(hr, { payMonth }),
  async confirmRun(_state, hr) {
    const [run] = await listOpenRuns(hr);
    if (run) await confirmRun(hr, run);
  },
  async cancelRun(_state, hr) {
    const [run] = await listOpenRuns(hr);
    if (run) await cancelRun(hr, run);
  },
  async reimburseReport(state, hr) {
    const id = state.reports.at(-1)?.id;
    if (id)
      await recordManualPayment(
        state,
        id,
        hr.call('POST /expense-reports/:id/reimburse', { params: { id } }),
      );
  },
  async payAdvance(state, hr) {
    const advance = state.advances.at(-1);
    if (advance) await recordManualPayment(state, advance.id, payAdvance(hr, advance));
  },
  async changeInstalment(state, hr, index) {
    const advances = await Promise.all(state.advances.map((advance) => getAdvance(hr, advance)));
    const instalment = advances
      .flatMap(({ instalments }) => instalments)
      .find(({ recoveredAt }) => !recoveredAt);
    if (!instalment) return;
    if (index % 2 === 0) await deferInstalment(hr, instalment);
    else await recordManualPayment(state, instalment.id, repayInstalment(hr, instalment));
  },
};

const hrStepArbitrary = fc.constantFrom(...Object.keys(hrSteps), 'confirmRun');

/** In each round, staff take one step, then two HR managers take one step each at the same time. */
const roundArbitrary = fc.record({
  staffStep: fc.constantFrom(...Object.keys(staffSteps), 'fileReport'),
  racingSteps: fc.tuple(hrStepArbitrary, hrStepArbitrary),
  index: fc.nat(),
  amountCents: amountArbitrary,
  months: fc.integer({ min: 1, max: 3 }),
  eventType: fc.constantFrom('settlement', 'reversal', 'refund'),
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
});

export const monthsArbitrary = fc.noBias(
  fc.array(fc.array(roundArbitrary, { minLength: 6, maxLength: 12 }), { minLength: 2, maxLength: 4 }),
);

/** The parties have a French IBAN and a card, a German IBAN, and no IBAN. */
async function createState(server: TestServer) {
  const team = await createPayoutTeam(server);
  const { hr, addUser, manager } = team;
  const thirdEmployee = await addUser('Greta Vogel', { managerId: manager.id });
  await setBankDetails(server, thirdEmployee, { iban: ibans.german });
  await setRate(hr, 'GBP', '0.87058');
  const parties = [team, { ...team, employee: thirdEmployee }, team.colleagueTeam];
  for (const { employee } of parties) await setSalary(hr, employee, 2000_00);
  return {
    hr,
    otherHr: await addUser('Omar Said', { role: 'hr' }),
    card: await issueCard(server, team),
    parties,
    payMonth: '',
    reports: [],
    advances: [],
    charges: [],
    manuallyPaidIds: new Set<string>(),
  };
}

function startMonth(server: TestServer, state, monthIndex: number) {
  const time = new Date(Date.UTC(2027, monthIndex, 15));
  server.clock.setTime(time);
  state.payMonth = time.toISOString().slice(0, 7);
}

/** Closes the month, pays by hand what no run can, and returns whether any debt remains. */
async function settleMonth(state) {
  const { hr, payMonth, advances } = state;
  for (const run of await listOpenRuns(hr)) await confirmRun(hr, run);
  await confirmRun(hr, await createRun(hr, { payMonth }));
  for (const advance of advances) await recordManualPayment(state, advance.id, payAdvance(hr, advance));
  const paidAdvances = await Promise.all(advances.map((advance) => getAdvance(hr, advance)));
  return paidAdvances.some(({ outstandingCents }) => outstandingCents > 0);
}

/** Plays `months` in a new company, then closes further months until nothing is owed, for two years at most. */
export async function simulateMonths(server: TestServer, months) {
  const state = await createState(server);
  await extendSessions(server, state.hr.companyId);
  for (const [monthIndex, rounds] of months.entries()) {
    startMonth(server, state, monthIndex);
    for (const round of rounds) {
      await staffSteps[round.staffStep](state, round);
      await Promise.all(
        [state.hr, state.otherHr].map((hr, hrIndex) =>
          ignoreRefusal(hrSteps[round.racingSteps[hrIndex]](state, hr, round.index)),
        ),
      );
    }
  }
  for (let monthIndex = months.length; monthIndex < months.length + 24; monthIndex += 1) {
    startMonth(server, state, monthIndex);
    if (!(await settleMonth(state))) break;
  }
  return state;
}
