import type { AccessCases } from './accessCase';

export const companyCases: AccessCases = {};
