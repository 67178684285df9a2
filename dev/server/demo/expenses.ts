import type { ExpenseReport } from '@parvis/core/api/expenses';
import type { ExpenseCategory } from '@parvis/core/rules/expenses';
import { getMileageFields } from '@parvis/core/rules/mileage';
import type { UserClient } from '../httpClient';
import { type Demo, getDateInDays, setDaysAgo } from './people';
import { drawInvoicePdf, drawReceiptPhoto } from './receipts';

type Purchase = {
  merchant: string;
  item: string;
  category: ExpenseCategory;
  amountCents: number;
  currency?: string;
  vatCents?: number;
};

const purchases = {
  train: {
    merchant: 'Rail Rhône Express',
    item: 'Lyon - Paris return',
    category: 'travel',
    amountCents: 148_00,
    vatCents: 13_45,
  },
  hotel: {
    merchant: 'Hôtel des Arcades',
    item: 'Two nights',
    category: 'lodging',
    amountCents: 264_00,
    vatCents: 24_00,
  },
  lunch: {
    merchant: 'Brasserie du Canal',
    item: 'Three set menus',
    category: 'meal',
    amountCents: 73_70,
    vatCents: 6_70,
  },
  fuel: {
    merchant: 'Station des Monts',
    item: 'Diesel',
    category: 'fuel',
    amountCents: 68_40,
    vatCents: 11_40,
  },
  taxi: {
    merchant: 'Camden Cabs',
    item: 'Airport transfer',
    category: 'travel',
    amountCents: 54_00,
    currency: 'GBP',
  },
  dinner: {
    merchant: 'The Copper Kettle',
    item: 'Dinner',
    category: 'meal',
    amountCents: 38_50,
    currency: 'GBP',
  },
  samples: {
    merchant: 'Papeterie Bellecour',
    item: 'Sample boards',
    category: 'other',
    amountCents: 41_88,
    vatCents: 6_98,
  },
  coffee: {
    merchant: 'Café des Terreaux',
    item: 'Client breakfast',
    category: 'meal',
    amountCents: 14_30,
    vatCents: 1_30,
  },
} satisfies Record<string, Purchase>;

const ratesPerEuro = {
  USD: '1.1684',
  GBP: '0.87058',
  CHF: '0.9241',
  JPY: '186.75',
  SEK: '10.874',
  PLN: '4.2515',
};

async function seedRates({ people }: Demo): Promise<void> {
  const dates = Array.from({ length: 30 }, (_value, weekIndex) => getDateInDays(-7 * weekIndex));
  const rates = dates.flatMap((date) =>
    Object.entries(ratesPerEuro).map(([currency, rate]) => ({ date, currency, rate })),
  );
  await people.hr.call('PUT /rates', { body: { rates } });
}

async function fileLine(owner: UserClient, purchase: Purchase, daysAgo: number): Promise<string> {
  const line = { currency: 'EUR', date: getDateInDays(-daysAgo), ...purchase };
  const receiptId = await owner.uploadFile(
    await (line.category === 'lodging' ? drawInvoicePdf(line) : drawReceiptPhoto(line)),
  );
  return (await owner.call('POST /expense-lines', { body: { ...line, receiptId } })).id;
}

async function seedMileage({ people: { hr, employee } }: Demo): Promise<void> {
  const mileageRate = '0.529';
  const trip = { origin: 'Lyon', destination: 'Annecy', distanceKm: '288' };
  await hr.call('PATCH /company', { body: { mileageRate } });
  await employee.call('POST /expense-lines', {
    body: {
      ...getMileageFields(trip, mileageRate, 'EUR'),
      trip,
      date: getDateInDays(-2),
      note: 'Site survey at the lakeside hotel, round trip',
    },
  });
}

/** Leaves the clock a few hours after the submission, ready for a decision. */
export async function submitReport(
  demo: Demo,
  owner: UserClient,
  title: string,
  daysAgo: number,
  items: Purchase[],
): Promise<ExpenseReport> {
  setDaysAgo(demo, daysAgo);
  const lineIds = await Promise.all(
    items.map((purchase, index) => fileLine(owner, purchase, daysAgo + 1 + index)),
  );
  const { id } = await owner.call('POST /expense-reports', { body: { title, lineIds } });
  const report = await owner.call('POST /expense-reports/:id/submit', { params: { id } });
  setDaysAgo(demo, daysAgo - 0.8);
  return report;
}

export async function approveReport(report: ExpenseReport, reviewers: UserClient[]): Promise<void> {
  let { version } = report;
  for (const reviewer of reviewers) {
    ({ version } = await reviewer.call('POST /expense-reports/:id/approve', {
      params: { id: report.id },
      body: { version },
    }));
  }
}

export async function seedExpenses(demo: Demo): Promise<void> {
  const { employee, manager, hr, salesperson, marketer, designer, designLead } = demo.people;
  const { train, hotel, lunch, fuel, taxi, dinner, samples, coffee } = purchases;
  await seedRates(demo);

  const paidReport = await submitReport(demo, employee, 'Paris showroom visit', 18, [train, hotel]);
  await approveReport(paidReport, [manager, hr]);
  await hr.call('POST /expense-reports/:id/reimburse', { params: { id: paidReport.id } });

  await approveReport(await submitReport(demo, designer, 'Material samples', 8, [samples]), [designLead, hr]);
  await approveReport(await submitReport(demo, salesperson, 'Alpine dealers tour', 6, [fuel, hotel, lunch]), [
    manager,
  ]);

  const { id, version } = await submitReport(demo, employee, 'Client lunch', 4, [lunch]);
  await manager.call('POST /expense-reports/:id/reject', {
    params: { id },
    body: { version, reason: 'Please add the names of the guests in the note.' },
  });

  await submitReport(demo, designer, 'Glassworks visit', 5, [train, samples]);
  await submitReport(demo, employee, 'London design fair', 2, [taxi, dinner]);
  // Both travellers claim the taxi that they shared, so both reports are flagged.
  await submitReport(demo, salesperson, 'London airport transfer', 2, [taxi]);
  await submitReport(demo, salesperson, 'Architects’ breakfast', 1, [coffee]);
  await submitReport(demo, marketer, '', 1, [train, coffee]);
  setDaysAgo(demo, 0);
  await seedMileage(demo);
  await fileLine(employee, fuel, 1);
  await fileLine(employee, coffee, 0);
}
