import type { Providers } from '@parvis/server/ports/providers';
import type { Inbox } from './inbox';

export type FakeProviders = Required<Providers>;

export function createFakeProviders(inbox: Inbox): FakeProviders {
  return { smsSender: inbox.smsSender };
}
