import type { CardIssuer } from './cardIssuer';
import type { PaymentProvider } from './paymentProvider';
import type { SmsSender } from './smsSender';

/** What an entry point may hand to `startServer`. The product works without any of them. */
export type Providers = {
  cardIssuer?: CardIssuer;
  paymentProvider?: PaymentProvider;
  smsSender?: SmsSender;
};
