import type { AccessCases } from './accessCase';

export const importCases: AccessCases = {
  'POST /imports/:kind': async ({ hr, employee }) => {
    const card = await hr.call('POST /cards', { body: { userId: employee.id, last4: '4242' } });
    return {
      scope: 'sharedRecord',
      caller: hr,
      params: { kind: 'card-transactions' },
      query: { cardId: card.id },
      body: Buffer.from('Date,Merchant,Amount\n2025-12-02,Bakery,-4.20'),
    };
  },
  'GET /imports/:kind/template': ({ hr }) => ({ scope: 'noRecord', caller: hr, params: { kind: 'people' } }),
};
