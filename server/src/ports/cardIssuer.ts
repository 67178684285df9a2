export type CardIssuer = object;
