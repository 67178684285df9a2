import type { importEndpoints } from '@parvis/core/api/imports';
import type { Routes } from '../../platform/http/routeTypes';
import { createTemplate, importFile } from './imports';

export const importRoutes: Routes<typeof importEndpoints> = {
  'POST /imports/:kind': {
    withScope: (scope, { params, body, query }) => importFile(scope, params.kind, body, query),
  },
  'GET /imports/:kind/template': (context, { params, query }) =>
    createTemplate(context, params.kind, query.format),
};
