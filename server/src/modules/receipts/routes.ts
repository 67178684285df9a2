import type { receiptEndpoints } from '@parvis/core/api/receipts';
import type { Routes } from '../../platform/http/routeTypes';
import { getReading, startReading } from './readings';

export const receiptRoutes: Routes<typeof receiptEndpoints> = {
  'POST /files/:id/reading': (context, { params }) => startReading(context, params.id),
  'GET /files/:id/reading': (context, { params }) => getReading(context, params.id),
};
