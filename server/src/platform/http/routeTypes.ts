import type { Contract, EndpointKey, EndpointRequest, EndpointResponse } from '@parvis/core/api/contract';
import type { Language } from '@parvis/core/rules/language';
import type { Services, UserContext, UserScope } from '../context';
import type { Download } from './fileTransfer';

export type PublicContext = { services: Services; language: Language };

export type PublicRoute<Input, Output> = {
  withoutSession: (context: PublicContext, input: Input) => Promise<Output>;
};

/** Runs inside the transaction that authenticated the caller. */
export type TransactionalRoute<Input, Output> = (context: UserContext, input: Input) => Promise<Output>;

/** Opens its own transactions, so that it holds no connection while it waits for other work. */
export type ScopedRoute<Input, Output> = { withScope: (scope: UserScope, input: Input) => Promise<Output> };

type RouteInput<Key extends EndpointKey> = EndpointRequest<Key, 'output', Buffer>;
type RouteOutput<Key extends EndpointKey> = EndpointResponse<Key, Download>;

type Route<Key extends EndpointKey> = Contract[Key] extends { access: 'public' }
  ? PublicRoute<RouteInput<Key>, RouteOutput<Key>>
  : Contract[Key] extends { body: 'file' }
    ? ScopedRoute<RouteInput<Key>, RouteOutput<Key>>
    : TransactionalRoute<RouteInput<Key>, RouteOutput<Key>> | ScopedRoute<RouteInput<Key>, RouteOutput<Key>>;

/** One handler for each endpoint of an area. */
export type Routes<AreaEndpoints> = { [Key in keyof AreaEndpoints & EndpointKey]: Route<Key> };
