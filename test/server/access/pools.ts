import type { AccessCases } from './accessCase';

export const poolCases: AccessCases = {};
