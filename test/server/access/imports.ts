import type { AccessCases } from './accessCase';

export const importCases: AccessCases = {};
