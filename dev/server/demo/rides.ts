import { millisecondsPerHour } from '@parvis/core/rules/dates';
import type { Point } from '@parvis/core/rules/geo';
import { toRideEnds } from '@parvis/core/rules/rides';
import { type Demo, type DemoPeople, getDateInDays, setDaysAgo } from './people';

type Stop = Point & { label: string };

const workshop = { label: 'Atelier Lumen, Lyon Gerland', lat: 45.7312, lng: 4.8338 };
const vienne = { label: 'Vienne station', lat: 45.5212, lng: 4.8743 };
const villefranche = { label: 'Villefranche-sur-Saône, market hall', lat: 45.9896, lng: 4.7187 };
const meyzieu = { label: 'Meyzieu, park and ride', lat: 45.7677, lng: 5.0311 };
const craponne = { label: 'Craponne town hall', lat: 45.7453, lng: 4.7232 };
const airport = { label: 'Saint-Exupéry airport', lat: 45.7215, lng: 5.0779 };

type DemoRide = {
  driver: keyof DemoPeople;
  from: Stop;
  to: Stop;
  dayCount: number;
  time: string;
  seats: number;
  note?: string;
  accepted?: (keyof DemoPeople)[];
  pending?: (keyof DemoPeople)[];
};

const rides: DemoRide[] = [
  {
    driver: 'employee',
    from: craponne,
    to: workshop,
    dayCount: -1,
    time: '08:10',
    seats: 3,
    accepted: ['designer'],
  },
  {
    driver: 'workshopLead',
    from: vienne,
    to: workshop,
    dayCount: 1,
    time: '07:30',
    seats: 3,
    note: 'Grey Zoé, in front of the main entrance.',
    accepted: ['assembler'],
  },
  {
    driver: 'manager',
    from: villefranche,
    to: workshop,
    dayCount: 1,
    time: '07:45',
    seats: 4,
    pending: ['marketer'],
  },
  {
    driver: 'employee',
    from: craponne,
    to: workshop,
    dayCount: 2,
    time: '08:10',
    seats: 3,
    note: 'I can stop in Tassin on the way.',
    accepted: ['designer'],
    pending: ['glassblower'],
  },
  {
    driver: 'engineer',
    from: meyzieu,
    to: workshop,
    dayCount: 2,
    time: '08:20',
    seats: 2,
    accepted: ['hr', 'payrollOfficer'],
  },
  {
    driver: 'salesperson',
    from: workshop,
    to: airport,
    dayCount: 4,
    time: '16:30',
    seats: 3,
    note: 'Room for two suitcases.',
  },
];

/** Counts working days only, so that nobody commutes on a Sunday. */
function getWorkingDate(workingDayCount: number): string {
  const dates = Array.from({ length: 14 }, (_value, index) =>
    getDateInDays((index + 1) * Math.sign(workingDayCount)),
  );
  const workingDates = dates.filter((date) => ![0, 6].includes(new Date(date).getUTCDay()));
  return workingDates[Math.abs(workingDayCount) - 1] ?? getDateInDays(workingDayCount);
}

function toParisInstant(date: string, time: string): string {
  const hourAtUtcNoon = new Date(`${date}T12:00Z`).toLocaleString('en-GB', {
    timeZone: 'Europe/Paris',
    hour: 'numeric',
  });
  return new Date(
    Date.parse(`${date}T${time}Z`) - (Number(hourAtUtcNoon) - 12) * millisecondsPerHour,
  ).toISOString();
}

export async function seedRides(demo: Demo): Promise<void> {
  const { people } = demo;
  for (const { driver, from, to, dayCount, time, accepted = [], pending = [], ...fields } of rides) {
    setDaysAgo(demo, dayCount < 0 ? 6 : 0);
    const departAt = toParisInstant(getWorkingDate(dayCount), time);
    const { id } = await people[driver].call('POST /rides', {
      body: { ...fields, ...toRideEnds(from, to), originLabel: from.label, destLabel: to.label, departAt },
    });
    for (const key of [...accepted, ...pending])
      await people[key].call('POST /rides/:id/requests', { params: { id } });
    for (const key of accepted)
      await people[driver].call('POST /rides/:id/requests/:userId/accept', {
        params: { id, userId: people[key].id },
      });
  }
}
