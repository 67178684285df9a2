import { type LocalServer, registerCompany } from '../localServer';
import { seedExpenses } from './expenses';
import { type Demo, seedPeople } from './people';

const areaSeeders = [seedExpenses];

/** Creates the demo company through the API, and an empty second company. */
export async function seedDemo(server: LocalServer): Promise<Demo> {
  const demo = { server, people: await seedPeople(server) };
  for (const seedArea of areaSeeders) {
    await seedArea(demo);
    server.clock.resetTime();
  }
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
