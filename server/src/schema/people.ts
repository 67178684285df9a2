import type { Language } from '@parvis/core/rules/language';
import type { Role } from '@parvis/core/rules/people';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type PeopleTables = {
  userSearchWords: { word: string; userId: string };
  users: {
    companyId: Generated<string>;
    id: Generated<string>;
    name: string;
    email: string;
    role: Generated<Role>;
    department: Generated<string>;
    searchText: string;
    managerId: string | null;
    photoId: string | null;
    phone: string | null;
    monthlyNetSalaryCents: number | null;
    active: Generated<boolean>;
    language: Generated<Language>;
    pushEnabled: Generated<boolean>;
    emailEnabled: Generated<boolean>;
    createdBy: string | null;
    employeeNumber: string | null;
    joined: Generated<boolean>;
    invitedAt: Instant | null;
    invitationDueAt: Instant | null;
  };
};
