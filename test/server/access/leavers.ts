import type { AccessCases } from './accessCase';

export const leaverCases: AccessCases = {};
