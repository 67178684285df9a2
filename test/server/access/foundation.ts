import { drawReceiptPhoto } from '../../../dev/server/demo/receipts';
import { createLine, createSubmittedReport, lineFields, setRate, uploadPhoto } from '../../support/expenses';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createManagerNotification({ employee, manager }: Team) {
  await createSubmittedReport(employee);
  return (await manager.call('GET /notifications')).items[0].id;
}

export const foundationCases: AccessCases = {
  'POST /auth/sign-out': ({ employee }) => ({ scope: 'noRecord', caller: employee }),
  'GET /me': ({ employee }) => ({ scope: 'privateList', caller: employee, marker: employee.email }),
  'PATCH /me': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    body: { photoId: await uploadPhoto(employee) },
  }),
  'GET /users': ({ employee }) => ({ scope: 'sharedList', caller: employee, marker: employee.id }),
  'POST /users': ({ hr, domain }) => ({
    scope: 'noRecord',
    caller: hr,
    body: { name: 'Nina Adler', email: `nina@${domain}` },
  }),
  'GET /users/:id': ({ employee, hr }) => ({
    scope: 'sharedRecord',
    caller: employee,
    params: { id: hr.id },
  }),
  'PATCH /users/:id': ({ employee, hr }) => ({
    scope: 'sharedRecord',
    caller: hr,
    params: { id: employee.id },
    body: { monthlyNetSalaryCents: 2000_00 },
  }),
  'POST /users/:id/deactivate': ({ employee, hr }) => ({
    scope: 'sharedRecord',
    caller: hr,
    params: { id: employee.id },
  }),
  'GET /users/:id/photo': async ({ employee, colleague }) => {
    await employee.call('PATCH /me', { body: { photoId: await uploadPhoto(employee) } });
    return { scope: 'sharedRecord', caller: colleague, params: { id: employee.id } };
  },
  'PATCH /company': ({ hr }) => ({ scope: 'noRecord', caller: hr, body: { receiptThresholdCents: 30_00 } }),
  'PUT /rates': ({ hr }) => ({
    scope: 'noRecord',
    caller: hr,
    body: { rates: [{ date: lineFields.date, currency: 'USD', rate: '1.1' }] },
  }),
  'GET /rates/reference': async ({ hr, employee }) => {
    await setRate(hr, 'USD', '1.23456');
    return {
      scope: 'sharedList',
      caller: employee,
      query: { currency: 'USD', date: lineFields.date },
      marker: '1.23456',
    };
  },
  'POST /files': async ({ employee }) => ({
    scope: 'noRecord',
    caller: employee,
    body: await drawReceiptPhoto(lineFields),
  }),
  'GET /files/:id': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    params: { id: await uploadPhoto(employee) },
  }),
  'GET /notifications': async (team) => ({
    scope: 'privateList',
    caller: team.manager,
    marker: await createManagerNotification(team),
  }),
  'GET /notifications/unread': async (team) => {
    await createManagerNotification(team);
    return { scope: 'privateList', caller: team.manager, marker: '"count":1' };
  },
  'POST /notifications/read': ({ employee }) => ({ scope: 'noRecord', caller: employee }),
  'POST /notifications/:id/read': async (team) => ({
    scope: 'privateRecord',
    caller: team.manager,
    params: { id: await createManagerNotification(team) },
  }),
  'GET /home': async ({ employee }) => {
    await createLine(employee);
    return { scope: 'privateList', caller: employee, marker: '"drafts":1' };
  },
};
