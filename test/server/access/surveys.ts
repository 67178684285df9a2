import type { AccessCases } from './accessCase';

export const surveyCases: AccessCases = {};
