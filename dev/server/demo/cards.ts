import type { CardAmount, CardReference } from '@parvis/server/ports/cardIssuer';
import type { UserClient } from '../httpClient';
import { type Demo, setDaysAgo } from './people';
import { drawReceiptPhoto } from './receipts';

type DemoCharge = Partial<CardAmount> & { daysAgo: number; merchant: string; billedCents: number };

const settlementDelayDays = 2;

async function issueCard(
  { people }: Demo,
  holder: UserClient,
  last4: string,
  balanceCents: number,
): Promise<CardReference> {
  const { id } = await people.hr.call('POST /cards', { body: { userId: holder.id, last4, balanceCents } });
  return { companyId: holder.companyId, cardId: id };
}

async function makeCharges(demo: Demo, card: CardReference, charges: DemoCharge[]): Promise<void> {
  const { fakes, clock } = demo.server;
  for (const { daysAgo, merchant, ...amounts } of charges) {
    setDaysAgo(demo, daysAgo);
    const amount = { amountCents: amounts.billedCents, currency: 'EUR', ...amounts };
    const { externalId, approved } = await fakes.cardIssuer.authorize(
      card,
      amount,
      merchant,
      clock.getTime(),
    );
    if (approved && daysAgo >= settlementDelayDays)
      await fakes.cardIssuer.reportEvent(card, {
        ...amount,
        type: 'settlement',
        externalId,
        merchant,
        at: clock.getTime(),
      });
  }
}

async function createLineForLatestCharge(holder: UserClient): Promise<void> {
  const { items } = await holder.call('GET /card-transactions', { query: { limit: 1 } });
  for (const { id, date, merchant, amountCents, currency } of items) {
    const fields = { date, merchant, amountCents, currency };
    const receiptId = await holder.uploadFile(await drawReceiptPhoto(fields));
    await holder.call('POST /expense-lines', {
      body: { ...fields, receiptId, category: 'travel', cardTransactionId: id },
    });
  }
}

export async function seedCards(demo: Demo): Promise<void> {
  const { employee, manager, hr, marketer, workshopLead } = demo.people;
  const { fakes, clock } = demo.server;
  setDaysAgo(demo, 30);
  const employeeCard = await issueCard(demo, employee, '4821', 1500_00);
  const managerCard = await issueCard(demo, manager, '7305', 2500_00);
  const hrCard = await issueCard(demo, hr, '1968', 1000_00);
  const workshopCard = await issueCard(demo, workshopLead, '5540', 800_00);
  const marketerCard = await issueCard(demo, marketer, '0217', 600_00);
  await marketer.call('POST /cards/:id/freeze', { params: { id: marketerCard.cardId } });

  await makeCharges(demo, employeeCard, [{ daysAgo: 7, merchant: 'Autoloc Part-Dieu', billedCents: 186_00 }]);
  await createLineForLatestCharge(employee);
  setDaysAgo(demo, 5);
  await fakes.cardIssuer.reportEvent(employeeCard, {
    type: 'refund',
    externalId: 'fuel-deposit',
    merchant: 'Autoloc Part-Dieu',
    amountCents: 40_00,
    currency: 'EUR',
    billedCents: 40_00,
    at: clock.getTime(),
  });
  await makeCharges(demo, employeeCard, [
    { daysAgo: 4, merchant: 'Salon Lumière Expo', billedCents: 1890_00 },
    { daysAgo: 3, merchant: 'Buffet de Cornavin', amountCents: 42_50, currency: 'CHF', billedCents: 45_62 },
    { daysAgo: 0, merchant: 'Parking Bellecour', billedCents: 14_40 },
  ]);
  await makeCharges(demo, managerCard, [
    { daysAgo: 3, merchant: 'Le Bouchon des Canuts', billedCents: 132_50 },
    { daysAgo: 1, merchant: 'Taxis Lyonnais', billedCents: 23_80 },
  ]);
  await makeCharges(demo, hrCard, [
    { daysAgo: 2, merchant: 'Fleurs de la Croix-Rousse', billedCents: 48_00 },
  ]);
  await makeCharges(demo, workshopCard, [
    { daysAgo: 6, merchant: 'Quincaillerie Gerland', billedCents: 312_90 },
  ]);
}
