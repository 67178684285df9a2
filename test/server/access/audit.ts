import type { AccessCases } from './accessCase';

export const auditCases: AccessCases = {};
