import { advanceCases } from './advances';
import { auditCases } from './audit';
import { benefitCases } from './benefits';
import { cardCases } from './cards';
import { chatCases } from './chat';
import { companyCases } from './company';
import { dealCases } from './deals';
import { eventCases } from './events';
import { expenseCases } from './expenses';
import { foundationCases } from './foundation';
import { importCases } from './imports';
import { insightCases } from './insights';
import { leaverCases } from './leavers';
import { moderationCases } from './moderation';
import { newsCases } from './news';
import { payoutCases } from './payouts';
import { peopleCases } from './people';
import { poolCases } from './pools';
import { privacyCases } from './privacy';
import { receiptCases } from './receipts';
import { rideCases } from './rides';
import { surveyCases } from './surveys';

export const accessCases = {
  ...foundationCases,
  ...expenseCases,
  ...newsCases,
  ...companyCases,
  ...surveyCases,
  ...eventCases,
  ...chatCases,
  ...dealCases,
  ...poolCases,
  ...rideCases,
  ...cardCases,
  ...benefitCases,
  ...advanceCases,
  ...moderationCases,
  ...importCases,
  ...auditCases,
  ...receiptCases,
  ...payoutCases,
  ...insightCases,
  ...privacyCases,
  ...leaverCases,
  ...peopleCases,
};
