import type { Language } from '../rules/language';
import { advanceErrors } from './advances';
import { approvalErrors } from './approvals';
import { authErrors } from './auth';
import { benefitErrors } from './benefits';
import { cardErrors } from './cards';
import { chatErrors } from './chat';
import { commonErrors } from './common';
import { companyErrors } from './company';
import { dealErrors } from './deals';
import { eventErrors } from './events';
import { expenseErrors } from './expenses';
import { fileErrors } from './files';
import { type ErrorCatalog, formatMessage, type MessageParams } from './format';
import { importErrors } from './imports';
import { insightErrors } from './insights';
import { newsErrors } from './news';
import { payoutErrors } from './payouts';
import { peopleErrors } from './people';
import { poolErrors } from './pools';
import { privacyErrors } from './privacy';
import { receiptErrors } from './receipts';
import { rideErrors } from './rides';
import { surveyErrors } from './surveys';

const errorCatalog = {
  ...commonErrors,
  ...approvalErrors,
  ...authErrors,
  ...expenseErrors,
  ...fileErrors,
  ...peopleErrors,
  ...newsErrors,
  ...companyErrors,
  ...surveyErrors,
  ...eventErrors,
  ...chatErrors,
  ...dealErrors,
  ...poolErrors,
  ...rideErrors,
  ...cardErrors,
  ...benefitErrors,
  ...advanceErrors,
  ...importErrors,
  ...receiptErrors,
  ...payoutErrors,
  ...insightErrors,
  ...privacyErrors,
};

export type ErrorCode = keyof typeof errorCatalog;

/** A broken rule. The server turns it into an error response; a form shows it beside the field. */
export type Violation = { code: ErrorCode; params?: MessageParams };

export function formatViolation({ code, params }: Violation, language: Language): string {
  return formatMessage(errorCatalog[code], language, params);
}

export function getErrorStatus(code: ErrorCode): number {
  const entry: ErrorCatalog[string] = errorCatalog[code];
  return entry.status ?? 422;
}
