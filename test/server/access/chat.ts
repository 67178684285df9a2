import type { AccessCases } from './accessCase';

export const chatCases: AccessCases = {};
