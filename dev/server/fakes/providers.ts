import type { SmsSender } from '@parvis/server/ports/smsSender';
import { FakeCardIssuer } from './cardIssuer';
import type { Inbox } from './inbox';
import { FakePaymentProvider } from './paymentProvider';

export type FakeProviders = {
  cardIssuer: FakeCardIssuer;
  paymentProvider: FakePaymentProvider;
  smsSender: SmsSender;
};

export function createFakeProviders(inbox: Inbox): FakeProviders {
  return {
    cardIssuer: new FakeCardIssuer(),
    paymentProvider: new FakePaymentProvider(),
    smsSender: inbox.smsSender,
  };
}
