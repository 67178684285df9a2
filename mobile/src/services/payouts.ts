import type { MyMoney, NewBankDetails, OwnPayout } from '@parvis/core/api/myMoney';
import type {
  NewPayoutRun,
  Payee,
  PayoutPreview,
  PayoutRun,
  PayoutRunSummary,
  PayoutSettings,
} from '@parvis/core/api/payouts';
import type { Topic } from '@parvis/core/api/socket';
import type { AccountNumbers } from '@parvis/core/rules/journal';
import type { PayoutRunStatus } from '@parvis/core/rules/payouts';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

// No query here sets `offline`: bank details, debts and payments are never stored on the device.
const runTopics: Topic[] = ['payouts', 'people'];
const amountTopics: Topic[] = [...runTopics, 'approvals', 'advances', 'settings'];

export function useMyMoney(): ItemQuery<MyMoney> {
  return useApiQuery('GET /me/money', {}, { topics: amountTopics });
}

export function useOwnPayouts(): ListQuery<OwnPayout> {
  return useApiList('GET /me/payouts', { query: {} }, { topics: ['payouts'] });
}

export function usePayoutPreview(payMonth: string | undefined): ItemQuery<PayoutPreview> {
  return useApiQuery(
    'GET /payout-runs/preview',
    { query: { payMonth, limit: 1 } },
    { topics: amountTopics, keepPrevious: true },
  );
}

export function usePreviewPayees(payMonth: string | undefined): ListQuery<Payee> {
  return useApiList(
    'GET /payout-runs/preview',
    { query: { payMonth, limit: 50 } },
    { topics: amountTopics, keepPrevious: true },
  );
}

export function usePayoutRuns(status?: PayoutRunStatus): ListQuery<PayoutRunSummary> {
  return useApiList('GET /payout-runs', { query: { status } }, { topics: ['payouts'] });
}

export function usePayoutRun(id: string): ItemQuery<PayoutRun> {
  return useApiQuery('GET /payout-runs/:id', { params: { id } }, { topics: runTopics });
}

export function useRunPayees(id: string): ListQuery<Payee> {
  return useApiList('GET /payout-runs/:id/payees', { params: { id }, query: {} }, { topics: runTopics });
}

export function usePayoutSettings(): ItemQuery<PayoutSettings> {
  return useApiQuery('GET /payout-settings', {}, { topics: ['payouts', 'settings'] });
}

type PayoutCommands = {
  requestBankCode: () => Promise<unknown>;
  saveBankDetails: (details: NewBankDetails) => Promise<unknown>;
  saveCompanyIban: (iban: string | null) => Promise<unknown>;
  saveAccountNumbers: (accounts: Partial<AccountNumbers>) => Promise<unknown>;
  createRun: (run: NewPayoutRun) => Promise<PayoutRun>;
  confirmRun: (id: string) => Promise<unknown>;
  cancelRun: (id: string, declaration: { notExecuted: boolean }) => Promise<unknown>;
};

export function usePayoutCommands(): PayoutCommands {
  const write = useApiWriter(['payouts', 'approvals', 'advances']);
  return {
    requestBankCode: () => write('POST /me/bank-details/code', {}),
    saveBankDetails: (body) => write('PUT /me/bank-details', { body }),
    saveCompanyIban: (iban) => write('PATCH /company', { body: { iban } }),
    saveAccountNumbers: (accounts) => write('PATCH /payout-settings', { body: { accounts } }),
    createRun: (body) => write('POST /payout-runs', { body }),
    confirmRun: (id) => write('POST /payout-runs/:id/confirm', { params: { id } }),
    cancelRun: (id, body) => write('POST /payout-runs/:id/cancel', { params: { id }, body }),
  };
}
