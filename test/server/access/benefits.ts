import type { AccessCases } from './accessCase';

export const benefitCases: AccessCases = {};
