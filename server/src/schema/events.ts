import type { RegistrationStatus } from '@parvis/core/rules/events';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type EventTables = {
  events: {
    id: Generated<string>;
    title: string;
    description: Generated<string>;
    startAt: Instant;
    endAt: Instant;
    place: string;
    capacity: number;
    cancelled: Generated<boolean>;
    registeredCount: Generated<number>;
    waitlistedCount: Generated<number>;
    revision: Generated<number>;
    createdBy: string;
  };
  eventRegistrations: {
    eventId: string;
    userId: string;
    sequence: Generated<number>;
    status: RegistrationStatus;
    createdAt: Instant;
  };
};
