import { approveReport, submitReport } from './expenses';
import { type Demo, type DemoPeople, setDaysAgo } from './people';

const merchants = {
  train: { merchant: 'Rail Rhône Express', item: 'Return ticket', category: 'travel', vatPercent: 10 },
  toll: { merchant: 'Autoroutes des Alpes', item: 'Toll', category: 'travel', vatPercent: 20 },
  hotel: { merchant: 'Hôtel de la Gare', item: 'Room and breakfast', category: 'lodging', vatPercent: 10 },
  lunch: { merchant: 'Bouchon des Tisseurs', item: 'Set menus', category: 'meal', vatPercent: 10 },
  fuel: { merchant: 'Station des Monts', item: 'Diesel', category: 'fuel', vatPercent: 20 },
  supplies: { merchant: 'Quincaillerie Vaise', item: 'Supplies', category: 'other', vatPercent: 20 },
} as const;

type MerchantKey = keyof typeof merchants;

const managerByOwner = {
  employee: 'manager',
  salesperson: 'manager',
  marketer: 'manager',
  designer: 'designLead',
  engineer: 'designLead',
  manager: 'director',
  designLead: 'director',
  workshopLead: 'director',
} satisfies Partial<Record<keyof DemoPeople, keyof DemoPeople>>;

type PastReport = [
  owner: keyof typeof managerByOwner,
  title: string,
  cents: Partial<Record<MerchantKey, number>>,
];

/** The oldest month first. */
const reportsByMonth: PastReport[][] = [
  [
    ['employee', 'Annecy hotel prospects', { fuel: 61_20, toll: 17_40 }],
    ['designer', 'Prototype materials', { supplies: 86_35 }],
    ['manager', 'Architects’ lunch', { lunch: 112_00 }],
    ['workshopLead', 'Kiln repair parts', { supplies: 134_90 }],
  ],
  [
    ['marketer', 'Paris design week', { train: 156_00, hotel: 387_00, lunch: 23_50 }],
    ['designLead', 'Paris design week', { train: 156_00, hotel: 258_00 }],
    ['employee', 'Showroom opening', { lunch: 94_60 }],
    ['salesperson', 'Burgundy dealers', { fuel: 72_80, toll: 22_10 }],
  ],
  [
    ['engineer', 'Photometry lab, Grenoble', { train: 48_60, lunch: 18_90 }],
    ['employee', 'Marseille restaurant fit-out', { train: 118_00, hotel: 104_00 }],
    ['salesperson', 'Geneva retailers', { fuel: 66_45, toll: 24_80 }],
  ],
  [
    ['manager', 'Bordeaux distributor', { train: 189_00, hotel: 131_00, lunch: 24_00 }],
    ['marketer', 'Catalogue shoot props', { supplies: 142_70 }],
    ['employee', 'Valence site survey', { fuel: 54_10, toll: 16_20 }],
    ['workshopLead', 'Brass supplier visit', { fuel: 58_90, lunch: 16_50 }],
  ],
  [
    ['salesperson', 'Chamonix chalet project', { hotel: 176_00, toll: 23_60 }],
    ['designer', 'Glass colour samples', { supplies: 63_20 }],
    ['employee', 'Key accounts dinner', { lunch: 168_40 }],
  ],
];

/** Submits and approves the month's reports in the three weeks before its run, `closingDaysAgo`. */
export async function seedMonthOfReports(
  demo: Demo,
  monthIndex: number,
  closingDaysAgo: number,
): Promise<void> {
  const { people } = demo;
  for (const [index, [owner, title, centsByMerchant]] of (reportsByMonth[monthIndex] ?? []).entries()) {
    const purchases = Object.entries(centsByMerchant).map(([key, amountCents]) => {
      const { vatPercent, ...merchant } = merchants[key as MerchantKey];
      return {
        ...merchant,
        amountCents,
        vatCents: Math.round((amountCents * vatPercent) / (100 + vatPercent)),
      };
    });
    const daysAgo = closingDaysAgo + 20 - index * 5;
    const report = await submitReport(demo, people[owner], title, daysAgo, purchases);
    await approveReport(report, [people[managerByOwner[owner]]]);
    setDaysAgo(demo, daysAgo - 1 - ((monthIndex + index) % 3));
    await approveReport({ ...report, version: report.version + 1 }, [people.hr]);
  }
}
