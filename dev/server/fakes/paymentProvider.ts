import { randomUUID } from 'node:crypto';
import type { Charge, ChargeResult, PaymentProvider } from '@parvis/server/ports/paymentProvider';

/** `hang` and `disconnect` take the money and lose the answer, which is the case that risks a double charge. */
export const paymentBehaviors = ['pay', 'fail', 'hang', 'disconnect'] as const;

export class FakePaymentProvider implements PaymentProvider {
  behavior: (typeof paymentBehaviors)[number] = 'pay';
  private readonly chargeByKey = new Map<string, Charge & ChargeResult>();

  createCharge(charge: Charge): Promise<ChargeResult> {
    const key = `${charge.companyId}:${charge.idempotencyKey}`;
    const recordedCharge = this.chargeByKey.get(key) ?? {
      ...charge,
      status: this.behavior === 'fail' ? 'failed' : 'paid',
      paymentRef: `pay_${randomUUID()}`,
    };
    this.chargeByKey.set(key, recordedCharge);

    if (this.behavior === 'hang') return new Promise(() => undefined);
    if (this.behavior === 'disconnect') return Promise.reject(new Error('connection reset'));
    return Promise.resolve({ status: recordedCharge.status, paymentRef: recordedCharge.paymentRef });
  }

  listPaidCharges(poolId: string): Charge[] {
    return [...this.chargeByKey.values()].filter(
      (charge) => charge.poolId === poolId && charge.status === 'paid',
    );
  }
}
