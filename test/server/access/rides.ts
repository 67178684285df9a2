import type { AccessCases } from './accessCase';

export const rideCases: AccessCases = {};
