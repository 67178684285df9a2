export class FakePaymentProvider {}
