import { deactivateUser } from '../../support/leavers';
import type { AccessCases } from './accessCase';

export const leaverCases: AccessCases = {
  'GET /users/:id/departure': ({ hr, employee }) => ({
    scope: 'sharedRecord',
    caller: hr,
    params: { id: employee.id },
  }),
  'POST /users/:id/reactivate': async ({ hr, addUser }) => {
    const leaver = await addUser('Lena Vogel');
    await deactivateUser(hr, leaver);
    return { scope: 'sharedRecord', caller: hr, params: { id: leaver.id } };
  },
};
