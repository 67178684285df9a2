import type { AccessCases } from './accessCase';

export const newsCases: AccessCases = {};
