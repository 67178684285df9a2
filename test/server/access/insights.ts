import type { AccessCases } from './accessCase';

export const insightCases: AccessCases = {};
