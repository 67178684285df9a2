import type { AccessCases } from './accessCase';

export const dealCases: AccessCases = {};
