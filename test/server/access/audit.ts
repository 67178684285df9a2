import type { AccessCases } from './accessCase';

export const auditCases: AccessCases = {
  'GET /audit-entries': ({ hr, employee }) => ({ scope: 'sharedList', caller: hr, marker: employee.id }),
};
