import type { auditEndpoints } from '@parvis/core/api/audit';
import type { Routes } from '../../platform/http/routeTypes';
import { listAuditEntries } from './log';

export const auditRoutes: Routes<typeof auditEndpoints> = {
  'GET /audit-entries': (context, { query }) => listAuditEntries(context, query),
};
