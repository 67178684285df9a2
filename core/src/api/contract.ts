import type { z } from 'zod';
import { advanceEndpoints } from './advances';
import { auditEndpoints } from './audit';
import { authEndpoints } from './auth';
import { benefitEndpoints } from './benefits';
import { cardEndpoints } from './cards';
import { chatEndpoints } from './chat';
import { companyEndpoints } from './company';
import { dealEndpoints } from './deals';
import type { PathParamNames } from './endpoint';
import { eventEndpoints } from './events';
import { expenseEndpoints } from './expenses';
import { fileEndpoints } from './files';
import { importEndpoints } from './imports';
import { insightEndpoints } from './insights';
import { leaverEndpoints } from './leavers';
import { moderationEndpoints } from './moderation';
import { newsEndpoints } from './news';
import { notificationEndpoints } from './notifications';
import { overviewEndpoints } from './overview';
import { payoutEndpoints } from './payouts';
import { peopleEndpoints } from './people';
import { poolEndpoints } from './pools';
import { privacyEndpoints } from './privacy';
import { rateEndpoints } from './rates';
import { receiptEndpoints } from './receipts';
import { rideEndpoints } from './rides';
import { settingsEndpoints } from './settings';
import { surveyEndpoints } from './surveys';

export const contract = {
  ...authEndpoints,
  ...expenseEndpoints,
  ...fileEndpoints,
  ...leaverEndpoints,
  ...notificationEndpoints,
  ...overviewEndpoints,
  ...peopleEndpoints,
  ...rateEndpoints,
  ...settingsEndpoints,
  ...newsEndpoints,
  ...companyEndpoints,
  ...surveyEndpoints,
  ...eventEndpoints,
  ...chatEndpoints,
  ...dealEndpoints,
  ...poolEndpoints,
  ...rideEndpoints,
  ...cardEndpoints,
  ...benefitEndpoints,
  ...advanceEndpoints,
  ...moderationEndpoints,
  ...importEndpoints,
  ...auditEndpoints,
  ...receiptEndpoints,
  ...payoutEndpoints,
  ...insightEndpoints,
  ...privacyEndpoints,
};

export type Contract = typeof contract;
export type EndpointKey = keyof Contract;

/** `input` is what a client sends; `output` is what the handler receives after parsing. */
type Side = 'input' | 'output';
type Infer<Schema, S extends Side> = S extends 'input' ? z.input<Schema> : z.output<Schema>;

type ParamsPart<Key extends EndpointKey, S extends Side> = Contract[Key] extends { params: infer Schema }
  ? { params: Infer<Schema, S> }
  : [PathParamNames<Key>] extends [never]
    ? object
    : { params: Record<PathParamNames<Key>, string> };

type QueryPart<Key extends EndpointKey, S extends Side> = Contract[Key] extends { query: infer Schema }
  ? { query: Infer<Schema, S> }
  : object;

type BodyPart<Key extends EndpointKey, S extends Side, FileBody> = Contract[Key] extends {
  body: infer Schema;
}
  ? { body: Schema extends 'file' ? FileBody : Infer<Schema, S> }
  : object;

export type EndpointRequest<Key extends EndpointKey, S extends Side, FileBody> = ParamsPart<Key, S> &
  QueryPart<Key, S> &
  BodyPart<Key, S, FileBody>;

export type EndpointResponse<Key extends EndpointKey, FileBody = never> = Contract[Key] extends {
  response: infer Schema;
}
  ? Schema extends 'file'
    ? FileBody
    : z.output<Schema>
  : void;
