import { type Demo, setDaysAgo } from './people';

const units = [
  { name: 'Design', head: 'designLead' },
  { name: 'People', head: 'hr' },
  { name: 'Sales', head: 'manager' },
  { name: 'Workshop', head: 'workshopLead' },
] as const;

const threeYearPlan = `We make lamps that people keep for thirty years. Over the next three, we want to make more of each one ourselves.

> Made in Lyon, repaired anywhere.

## Three priorities

1. **Blow our own glass.** Every shade comes from our furnace.
2. **Light public places.** Libraries, schools and hotels order in series.
3. **Repair everything.** Spare parts stay in stock for twenty years.

## How we measure it

| Measure | Today | Target |
| --- | --- | --- |
| Own glass | 20 % | 100 % |
| Contract sales | 30 % | 50 % |
| Repair time | 12 days | 5 days |

Questions are welcome: [write to Antoine](mailto:antoine.lefevre@lumen.example).`;

const workingWeek = `## The week

- **Monday, 9:00:** everyone meets in the showroom for fifteen minutes.
- **Wednesday:** Design and Workshop review prototypes together.
- **Friday, 16:00:** the furnace is turned down and the benches are cleared.

## Working from home

Sales, Design and People can work from home two days a week. Agree on the days with your manager.`;

const contacts = `| Subject | Ask |
| --- | --- |
| Pay and benefits | Samir Haddad |
| Contracts and training | Hélène Roux |
| Safety and first aid | Fatou Diallo |
| Computers | Oliver Bennett |`;

const pages = [
  { daysAgo: 45, kind: 'org', title: 'Who to ask', body: contacts },
  { daysAgo: 30, kind: 'org', title: 'The way we work', body: workingWeek },
  { daysAgo: 8, kind: 'strategy', title: 'Our three-year plan', body: threeYearPlan },
] as const;

export async function seedCompany(demo: Demo): Promise<void> {
  const { people } = demo;
  const { id: parentId } = await people.hr.call('POST /org-units', {
    body: { name: 'Management', headUserId: people.director.id },
  });
  for (const { name, head } of units)
    await people.hr.call('POST /org-units', { body: { name, parentId, headUserId: people[head].id } });
  for (const { daysAgo, ...page } of pages) {
    setDaysAgo(demo, daysAgo);
    await people.hr.call('POST /pages', { body: page });
  }
}
