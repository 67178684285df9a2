import type {
  AdvanceEligibility,
  AdvanceRequest,
  AdvanceRequestSummary,
  NewAdvanceRequest,
} from '@parvis/core/api/advances';
import type { Topic } from '@parvis/core/api/socket';
import type { QueueName } from '@parvis/core/rules/approvals';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

// No query here sets `offline`: debts and the limit that reveals a salary are never stored on the device.
const topics: Topic[] = ['advances', 'approvals'];

export function useOwnAdvances(): ListQuery<AdvanceRequestSummary> {
  return useApiList('GET /advance-requests', { query: {} }, { topics });
}

export function useAdvanceEligibility(): ItemQuery<AdvanceEligibility> {
  return useApiQuery('GET /advance-requests/eligibility', {}, { topics: [...topics, 'people', 'settings'] });
}

export function useAdvanceQueue(
  queue: QueueName,
  isOutstandingOnly: boolean,
): ListQuery<AdvanceRequestSummary> {
  return useApiList(
    'GET /advance-requests/queue',
    { query: { queue, outstanding: String(isOutstandingOnly) } },
    { topics },
  );
}

export function useAdvance(id: string): ItemQuery<AdvanceRequest> {
  return useApiQuery('GET /advance-requests/:id', { params: { id } }, { topics });
}

type AdvanceCommands = {
  submitAdvance: (request: NewAdvanceRequest) => Promise<unknown>;
  withdrawAdvance: (id: string) => Promise<unknown>;
  approveAdvance: (id: string, version: number) => Promise<unknown>;
  rejectAdvance: (id: string, version: number, reason: string) => Promise<unknown>;
  payAdvance: (id: string) => Promise<unknown>;
  repayInstalment: (id: string) => Promise<unknown>;
  deferInstalment: (id: string, dueMonth: string) => Promise<unknown>;
};

export function useAdvanceCommands(): AdvanceCommands {
  const write = useApiWriter(topics);
  return {
    submitAdvance: (body) => write('POST /advance-requests', { body }),
    withdrawAdvance: (id) => write('POST /advance-requests/:id/withdraw', { params: { id } }),
    approveAdvance: (id, version) =>
      write('POST /advance-requests/:id/approve', { params: { id }, body: { version } }),
    rejectAdvance: (id, version, reason) =>
      write('POST /advance-requests/:id/reject', { params: { id }, body: { version, reason } }),
    payAdvance: (id) => write('POST /advance-requests/:id/pay', { params: { id } }),
    repayInstalment: (id) => write('POST /instalments/:id/repay', { params: { id } }),
    deferInstalment: (id, dueMonth) =>
      write('POST /instalments/:id/defer', { params: { id }, body: { dueMonth } }),
  };
}
