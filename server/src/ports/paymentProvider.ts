export type Charge = {
  /** The contribution's id. It is unique within the company. */
  idempotencyKey: string;
  companyId: string;
  poolId: string;
  payerId: string;
  amountCents: number;
  currency: string;
};

export type ChargeResult = { status: 'paid' | 'failed'; paymentRef: string };

export type PaymentProvider = {
  /**
   * Takes the money at most once for each `companyId` and `idempotencyKey`: a repeated or concurrent call
   * returns the first call's result. A rejection means that the result is unknown, and the call is repeated.
   * `signal` aborts when the server stops waiting.
   */
  createCharge(charge: Charge, signal: AbortSignal): Promise<ChargeResult>;
};
