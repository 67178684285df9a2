import type { AccessCases } from './accessCase';

export const eventCases: AccessCases = {};
