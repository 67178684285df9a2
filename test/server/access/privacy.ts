import type { AccessCases } from './accessCase';
import { leaverCases } from './leavers';

export const privacyCases: AccessCases = {
  'GET /me/export': ({ employee }) => ({ scope: 'noRecord', caller: employee }),
  'GET /me/export/parts': ({ employee }) => ({ scope: 'noRecord', caller: employee }),
  'POST /users/:id/erase': leaverCases['POST /users/:id/reactivate'],
};
