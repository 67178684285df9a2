import type { AccessCases } from './accessCase';

export const payoutCases: AccessCases = {};
