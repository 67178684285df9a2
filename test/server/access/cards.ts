import type { AccessCases } from './accessCase';

export const cardCases: AccessCases = {};
