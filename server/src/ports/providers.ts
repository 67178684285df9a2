import type { SmsSender } from './smsSender';

/** What an entry point may hand to `startServer`. The product works without any of them. */
export type Providers = {
  smsSender?: SmsSender;
};
