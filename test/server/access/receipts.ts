import { uploadBlankPhoto, startReading } from '../../support/receipts';
import type { AccessCases } from './accessCase';

export const receiptCases: AccessCases = {
  'POST /files/:id/reading': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    params: { id: await uploadBlankPhoto(employee) },
  }),
  'GET /files/:id/reading': async ({ employee }) => {
    const id = await uploadBlankPhoto(employee);
    await startReading(employee, id);
    return { scope: 'privateRecord', caller: employee, params: { id } };
  },
};
