import { addDays, getPlainDate, millisecondsPerDay } from '@parvis/core/rules/dates';
import { foldText } from '@parvis/core/rules/text';
import type { UserClient } from '../httpClient';
import { extendSessions, type LocalServer, registerCompany, registerUser } from '../localServer';

const domain = 'lumen.example';
const timeZone = 'Europe/Paris';

export const demoLogins = [
  { role: 'Employee', email: `lea.martin@${domain}` },
  { role: 'Manager', email: `marc.dubois@${domain}` },
  { role: 'HR manager', email: `helene.roux@${domain}` },
  { role: 'HR, empty company', email: 'nora.weiss@nordwind.example' },
];

/** Each manager comes before their reports. */
const staff = [
  { key: 'director', name: 'Antoine Lefèvre', department: 'Management', salary: 6800, manager: null },
  { key: 'payrollOfficer', name: 'Samir Haddad', department: 'People', salary: 2900, manager: 'hr' },
  { key: 'manager', name: 'Marc Dubois', department: 'Sales', salary: 4100, manager: 'director' },
  { key: 'employee', name: 'Léa Martin', department: 'Sales', salary: 2600, manager: 'manager' },
  { key: 'salesperson', name: 'Tomasz Wójcik', department: 'Sales', salary: 2700, manager: 'manager' },
  {
    key: 'marketer',
    name: 'Marie-Charlotte Vandenberghe',
    department: 'Sales',
    salary: 2800,
    manager: 'manager',
  },
  { key: 'designLead', name: 'Inès Carvalho', department: 'Design', salary: 3900, manager: 'director' },
  { key: 'designer', name: 'Yuki Tanaka', department: 'Design', salary: 2850, manager: 'designLead' },
  { key: 'engineer', name: 'Oliver Bennett', department: 'Design', salary: 3200, manager: 'designLead' },
  { key: 'workshopLead', name: 'Fatou Diallo', department: 'Workshop', salary: 3400, manager: 'director' },
  { key: 'assembler', name: 'Hugo Perrin', department: 'Workshop', salary: 1950, manager: 'workshopLead' },
  { key: 'glassblower', name: 'Chloé Nguyen', department: 'Workshop', salary: 2200, manager: 'workshopLead' },
] as const;

/** `employee`, `manager` and `hr` are the logins that `npm run dev` prints. */
export type DemoPeople = Record<(typeof staff)[number]['key'] | 'hr', UserClient>;

export type Demo = { server: LocalServer; people: DemoPeople };

/** Moves the server's clock, so the next calls happen `dayCount` days ago. */
export function setDaysAgo({ server }: Demo, dayCount: number): void {
  server.clock.setTime(new Date(Date.now() - dayCount * millisecondsPerDay));
}

export function getDateInDays(dayCount: number): string {
  return addDays(getPlainDate(new Date(), timeZone), dayCount);
}

export async function seedPeople(server: LocalServer): Promise<DemoPeople> {
  const hr = await registerCompany(server, {
    name: 'Atelier Lumen',
    domain,
    currency: 'EUR',
    timeZone,
    hrName: 'Hélène Roux',
    hrEmail: `helene.roux@${domain}`,
  });
  const people = { hr } as DemoPeople;
  for (const [index, { key, name, department, salary, manager }] of staff.entries()) {
    people[key] = await registerUser(server, hr, {
      name,
      department,
      email: `${foldText(name).replace(' ', '.')}@${domain}`,
      role: department === 'People' ? 'hr' : 'employee',
      managerId: manager && people[manager].id,
      monthlyNetSalaryCents: salary * 100,
      // A range that the French regulator reserves for fiction.
      phone: `+33 6 39 98 00 ${10 + index}`,
    });
  }
  const hrChanges = { department: 'People', managerId: people.director.id, monthlyNetSalaryCents: 3800_00 };
  await people.payrollOfficer.call('PATCH /users/:id', { params: { id: hr.id }, body: hrChanges });
  await extendSessions(server, hr.companyId);
  return people;
}
