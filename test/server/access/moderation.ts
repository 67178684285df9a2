import type { AccessCases } from './accessCase';

export const moderationCases: AccessCases = {};
