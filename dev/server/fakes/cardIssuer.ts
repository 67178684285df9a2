export class FakeCardIssuer {}
