import { randomUUID } from 'node:crypto';
import { formatViolation } from '@parvis/core/messages/errors';
import { parseAmount } from '@parvis/core/rules/amounts';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import type { CardAmount, CardReference } from '@parvis/server/ports/cardIssuer';
import escapeHtml from 'escape-html';
import { demoLogins } from '../demo/people';
import type { LocalServer } from '../localServer';
import type { PanelSection } from './section';

type PanelCard = CardReference & { name: string; email: string; last4: string; currency: string };

async function listCards({ services }: LocalServer): Promise<PanelCard[]> {
  const companies = await services.database.selectFrom('companyDomains').select('id').execute();
  const cardLists = companies.map(({ id }) =>
    createCompanyScope(services, id).transact(async ({ db, company }) => {
      const rows = await db
        .selectFrom('cards')
        .innerJoin('users', 'users.id', 'cards.userId')
        .select(['cards.id as cardId', 'last4', 'name', 'email'])
        .orderBy('name')
        .execute();
      return rows.map((row) => ({ ...row, companyId: id, currency: company.currency }));
    }),
  );
  return (await Promise.all(cardLists)).flat();
}

function renderCardOption({ cardId, name, email, last4 }: PanelCard): string {
  const selectedAttribute = email === demoLogins[0]?.email ? 'selected' : '';
  return `<option value="${cardId}" ${selectedAttribute}>${escapeHtml(name)} •••• ${last4}</option>`;
}

async function closeLatestHold(
  { services, fakes }: LocalServer,
  card: CardReference,
  type: 'settlement' | 'reversal',
  amount: CardAmount,
): Promise<string> {
  const hold = await createCompanyScope(services, card.companyId).transact(({ db }) =>
    db
      .selectFrom('cardTransactions')
      .select(['externalId', 'merchant', 'amountCents', 'currency', 'billedCents'])
      .where('cardId', '=', card.cardId)
      .where('status', '=', 'pending')
      .orderBy('at', 'desc')
      .executeTakeFirst(),
  );
  if (!hold) return 'This card has no pending charge.';
  await fakes.cardIssuer.reportEvent(card, {
    ...hold,
    ...(type === 'settlement' && amount),
    type,
    at: new Date(),
  });
  return `Reported a ${type} from ${hold.merchant}.`;
}

export const cardSection: PanelSection = {
  title: 'Test charge',
  async renderFields(server) {
    const cards = await listCards(server);
    return `<select name="cardId" aria-label="Card">${cards.map(renderCardOption).join('')}</select><br>
      <input name="merchant" aria-label="Merchant" value="Café des Terreaux" required>
      <input name="amount" aria-label="Amount" value="12.50" size="8" inputmode="decimal" required><br>
      <button name="type" value="authorization">Charge</button>
      <button name="type" value="settlement">Settle the latest at this amount</button>
      <button name="type" value="reversal">Reverse the latest</button>
      <button name="type" value="refund">Refund</button>`;
  },
  async handleSubmit(server, { cardId, type, merchant = '', amount: amountText = '' }) {
    const { cardIssuer } = server.fakes;
    const card = (await listCards(server)).find((candidate) => candidate.cardId === cardId);
    if (!card) return 'Choose a card.';
    const { cents, violation } = parseAmount(amountText, card.currency);
    if (violation) return formatViolation(violation, 'en');

    const amount = { amountCents: cents, currency: card.currency, billedCents: cents };
    if (type === 'settlement' || type === 'reversal') return closeLatestHold(server, card, type, amount);
    if (type === 'refund') {
      await cardIssuer.reportEvent(card, {
        ...amount,
        type,
        externalId: randomUUID(),
        merchant,
        at: new Date(),
      });
      return 'Refunded.';
    }
    const { declineReason } = await cardIssuer.authorize(card, amount, merchant);
    return declineReason ? `Declined: ${declineReason.replace('_', ' ')}.` : 'Approved.';
  },
};
