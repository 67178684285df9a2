import type { AdvanceTables } from './advances';
import type { ApprovalTables } from './approvals';
import type { BenefitTables } from './benefits';
import type { CardTables } from './cards';
import type { ChatTables } from './chat';
import type { CompanyTables } from './company';
import type { DealTables } from './deals';
import type { EventTables } from './events';
import type { ExpenseTables } from './expenses';
import type { FileTables } from './files';
import type { FoundationTables } from './foundation';
import type { InsightTables } from './insights';
import type { NewsTables } from './news';
import type { PayoutTables } from './payouts';
import type { PeopleTables } from './people';
import type { PoolTables } from './pools';
import type { ReceiptTables } from './receipts';
import type { RideTables } from './rides';
import type { SurveyTables } from './surveys';

/** The tables that the migrations create, with camel-case names. */
export type Tables = FoundationTables &
  ApprovalTables &
  ExpenseTables &
  NewsTables &
  CompanyTables &
  SurveyTables &
  EventTables &
  ChatTables &
  DealTables &
  PoolTables &
  RideTables &
  CardTables &
  BenefitTables &
  AdvanceTables &
  ReceiptTables &
  PeopleTables &
  FileTables &
  PayoutTables &
  InsightTables;
