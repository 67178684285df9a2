import type { AccessCases } from './accessCase';

export const receiptCases: AccessCases = {};
