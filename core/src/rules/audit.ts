export const auditActions = [
  'role_changed',
  'manager_changed',
  'salary_changed',
  'contact_changed',
  'user_deactivated',
  'settings_changed',
  'rates_changed',
  'import_applied',
  'card_issued',
  'card_changed',
  'card_topped_up',
  'card_frozen',
  'card_unfrozen',
  'benefit_granted',
  'benefit_changed',
  'benefit_withdrawn',
  'instalment_repaid',
  'instalment_deferred',
  'content_restored',
  'content_removed',
  'group_closed',
  'user_reactivated',
  'user_erased',
  'bank_details_changed',
  'payout_run_created',
  'payout_run_confirmed',
  'payout_run_cancelled',
  'payout_run_declared_unexecuted',
  'bank_file_downloaded',
  'request_approved',
  'request_rejected',
  'request_paid',
] as const;
export type AuditAction = (typeof auditActions)[number];

export type AuditValue = string | number | boolean | null;

/** A change holds `field`, `from` and `to`; a decision holds `targetType` and `targetId`. */
export type AuditDetails = Record<string, AuditValue>;
