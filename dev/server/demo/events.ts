import type { NewEvent } from '@parvis/core/api/events';
import { getLyonInstant, skipWeekend } from './localTime';
import { type Demo, type DemoPeople, setDaysAgo } from './people';

type DemoEvent = Omit<NewEvent, 'startAt' | 'endAt'> & {
  publishedDaysAgo: number;
  inDays: number;
  hours: [start: string, end: string];
  /** In order of registration. */
  attendees: (keyof DemoPeople)[];
};

const events: DemoEvent[] = [
  {
    title: 'First-aid refresher',
    description: 'Burns, cuts and electrical accidents: three hours of practice with a certified trainer.',
    place: 'Meeting room Saône',
    capacity: 8,
    publishedDaysAgo: 25,
    inDays: -11,
    hours: ['09:00', '12:00'],
    attendees: ['workshopLead', 'assembler', 'glassblower', 'employee'],
  },
  {
    title: 'Try glassblowing with Chloé',
    description:
      'Blow your own lampshade and take it home once it has cooled. Wear closed shoes and cotton clothes; we provide glasses and gloves.',
    place: 'The hot shop, ground floor',
    capacity: 4,
    publishedDaysAgo: 6,
    inDays: 4,
    hours: ['17:30', '19:30'],
    attendees: ['designer', 'manager', 'payrollOfficer', 'marketer', 'employee', 'engineer'],
  },
  {
    title: 'Quarterly all-hands breakfast',
    description:
      'Antoine presents the quarter’s figures, then Inès unveils the prototypes of the next collection. Coffee and praline brioche are served from 8:30.',
    place: 'Showroom',
    capacity: 20,
    publishedDaysAgo: 4,
    inDays: 10,
    hours: ['08:30', '10:00'],
    attendees: ['director', 'hr', 'designLead', 'employee', 'workshopLead', 'salesperson', 'assembler'],
  },
  {
    title: 'Team dinner at a bouchon',
    description: 'Dinner is on the company. Tell Hélène a week ahead if you would like the vegetarian menu.',
    place: 'Le Bouchon des Canuts, Croix-Rousse, Lyon',
    capacity: 14,
    publishedDaysAgo: 1,
    inDays: 20,
    hours: ['19:30', '23:00'],
    attendees: ['hr', 'glassblower', 'engineer'],
  },
];

export async function seedEvents(demo: Demo): Promise<void> {
  const { people } = demo;
  for (const { publishedDaysAgo, inDays, hours, attendees, ...fields } of events) {
    setDaysAgo(demo, publishedDaysAgo);
    const dayCount = skipWeekend(inDays);
    const body = {
      ...fields,
      startAt: getLyonInstant(dayCount, hours[0]),
      endAt: getLyonInstant(dayCount, hours[1]),
    };
    const { id } = await people.hr.call('POST /events', { body });
    for (const attendee of attendees)
      await people[attendee].call('POST /events/:id/registration', { params: { id } });
  }
}
