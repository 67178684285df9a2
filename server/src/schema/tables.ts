import type { ApprovalTables } from './approvals';
import type { ExpenseTables } from './expenses';
import type { FoundationTables } from './foundation';

/** The tables that the migrations create, with camel-case names. */
export type Tables = FoundationTables & ApprovalTables & ExpenseTables;
