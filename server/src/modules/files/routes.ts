import type { fileEndpoints } from '@parvis/core/api/files';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from './downloads';
import { getOwnFile, uploadFile } from './uploads';

export const fileRoutes: Routes<typeof fileEndpoints> = {
  'POST /files': { withScope: (scope, { body, query }) => uploadFile(scope, body, query.id) },
  'GET /files/:id': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getOwnFile(context, params.id)).id),
  },
};
