import type { privacyEndpoints } from '@parvis/core/api/privacy';
import type { Routes } from '../../platform/http/routeTypes';
import { eraseUser } from './erasure';
import { countExportParts, createExportArchive } from './exportArchive';

export const privacyRoutes: Routes<typeof privacyEndpoints> = {
  'GET /me/export': { withScope: (scope, { query }) => createExportArchive(scope, query.part) },
  'GET /me/export/parts': async (context) => ({ partCount: await countExportParts(context) }),
  'POST /users/:id/erase': (context, { params }) => eraseUser(context, params.id),
};
