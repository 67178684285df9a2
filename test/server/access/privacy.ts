import type { AccessCases } from './accessCase';

export const privacyCases: AccessCases = {};
