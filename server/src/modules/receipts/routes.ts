import type { receiptEndpoints } from '@parvis/core/api/receipts';
import type { Routes } from '../../platform/http/routeTypes';

export const receiptRoutes: Routes<typeof receiptEndpoints> = {};
