import type { PageKind } from '@parvis/core/rules/company';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type CompanyTables = {
  orgUnits: {
    companyId: Generated<string>;
    id: string;
    name: string;
    foldedName: string;
    parentId: string | null;
    headUserId: string | null;
    createdBy: string | null;
  };
  departmentUnits: { companyId: Generated<string>; department: string; unitId: string | null };
  companyPages: {
    companyId: Generated<string>;
    id: string;
    kind: PageKind;
    title: string;
    foldedTitle: string;
    body: string;
    createdBy: string;
    updatedAt: Instant;
  };
};
