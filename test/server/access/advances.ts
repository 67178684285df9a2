import type { AccessCases } from './accessCase';

export const advanceCases: AccessCases = {};
