import { randomUUID } from 'node:crypto';
import type { CardTransaction } from '@parvis/core/api/cards';
import { recordStatementRows, type StatementRow } from '@parvis/server/modules/cards/statements';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import type { CardEvent } from '@parvis/server/ports/cardIssuer';
import type { UserClient } from '../../dev/server/httpClient';
import { lineFields } from './expenses';
import type { Team, TestServer } from './testServer';

const { merchant, date } = lineFields;
const purchaseTime = new Date(`${date}T10:00:00Z`);

function toEuroAmount(cents: number) {
  return { amountCents: cents, currency: 'EUR', billedCents: cents };
}

/** Gives `team.employee` a card, with 500.00 on it when there is an issuer. Its purchases match `lineFields`. */
export async function issueCard(server: TestServer, team: Team) {
  const { companyId, employee, hr } = team;
  const { cardIssuer } = server.fakes;
  const balanceCents = server.services.providers.cardIssuer ? 500_00 : undefined;
  const { id } = await hr.call('POST /cards', { body: { userId: employee.id, last4: '4821', balanceCents } });
  const reference = { companyId, cardId: id };
  const params = { id };

  async function listTransactions() {
    return (await employee.call('GET /cards/:id/transactions', { params, query: { limit: 100 } })).items;
  }

  function reportEvent(type: CardEvent['type'], externalId: string, cents: number, overrides = {}) {
    return cardIssuer.reportEvent(reference, {
      ...toEuroAmount(cents),
      type,
      externalId,
      merchant,
      at: purchaseTime,
      ...overrides,
    });
  }

  return {
    id,
    listTransactions,
    reportEvent,
    getCard: () => employee.call('GET /cards/:id', { params }),
    freezeAs: (user: UserClient) => user.call('POST /cards/:id/freeze', { params }),
    unfreezeAs: (user: UserClient) => user.call('POST /cards/:id/unfreeze', { params }),
    /** Returns the transaction that the charge leaves, approved or declined. */
    async makeCharge(cents: number, amountOverrides = {}) {
      const { externalId } = await cardIssuer.authorize(
        reference,
        { ...toEuroAmount(cents), ...amountOverrides },
        merchant,
        purchaseTime,
      );
      return (await listTransactions()).find((transaction) => transaction.externalId === externalId)!;
    },
    settleCharge: ({ externalId }: CardTransaction, cents: number, overrides = {}) =>
      reportEvent('settlement', externalId, cents, overrides),
    reverseCharge: ({ externalId, billedCents }: CardTransaction) =>
      reportEvent('reversal', externalId, billedCents),
    importStatement(rowOverrides: Partial<StatementRow>[]) {
      const rows = rowOverrides.map((overrides) => ({
        cardId: id,
        externalId: randomUUID(),
        date,
        merchant,
        amountCents: -10_00,
        ...overrides,
      }));
      return createCompanyScope(server.services, companyId).transact((context) =>
        recordStatementRows(context, rows),
      );
    },
  };
}

export async function createTeamWithCard(server: TestServer) {
  const team = await server.seedTeam();
  return { ...team, card: await issueCard(server, team) };
}
