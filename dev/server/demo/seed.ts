import { type LocalServer, registerCompany } from '../localServer';
import { seedAdvances } from './advances';
import { seedBenefits } from './benefits';
import { seedCards } from './cards';
import { seedChat } from './chat';
import { seedCompany } from './company';
import { seedDeals } from './deals';
import { seedEvents } from './events';
import { seedExpenses } from './expenses';
import { seedNews } from './news';
import { seedPayouts } from './payouts';
import { type Demo, seedPeople } from './people';
import { seedPools } from './pools';
import { seedRides } from './rides';
import { seedSurveys } from './surveys';

const areaSeeders = [
  seedExpenses,
  seedNews,
  seedCompany,
  seedSurveys,
  seedEvents,
  seedChat,
  seedDeals,
  seedPools,
  seedRides,
  seedCards,
  seedBenefits,
  seedAdvances,
  seedPayouts,
];

async function markOldNotificationsRead({ people }: Demo): Promise<void> {
  const unreadCount = 4;
  for (const user of [people.employee, people.manager, people.hr]) {
    const { items } = await user.call('GET /notifications', { query: { limit: 100 } });
    await Promise.all(
      items.slice(unreadCount).map(({ id }) => user.call('POST /notifications/:id/read', { params: { id } })),
    );
  }
}

/** Creates the demo company through the API, and an empty second company. */
export async function seedDemo(server: LocalServer): Promise<Demo> {
  const demo = { server, people: await seedPeople(server) };
  for (const seedArea of areaSeeders) {
    await seedArea(demo);
    server.clock.resetTime();
  }
  await markOldNotificationsRead(demo);
  await registerCompany(server, {
    name: 'Nordwind',
    domain: 'nordwind.example',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    hrName: 'Nora Weiss',
    hrEmail: 'nora.weiss@nordwind.example',
  });
  return demo;
}
