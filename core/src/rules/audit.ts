const actionsByKind = {
  people: ['role_changed', 'manager_changed', 'contact_changed'],
  salaries: ['salary_changed'],
  bank_details: ['bank_details_changed'],
  leavers: ['user_deactivated', 'user_reactivated', 'user_erased'],
  decisions: ['request_approved', 'request_rejected'],
  payments: [
    'request_paid',
    'instalment_repaid',
    'instalment_deferred',
    'payout_run_created',
    'payout_run_confirmed',
    'payout_run_cancelled',
    'payout_run_declared_unexecuted',
    'bank_file_downloaded',
  ],
  cards: ['card_issued', 'card_changed', 'card_topped_up', 'card_frozen', 'card_unfrozen'],
  benefits: ['benefit_granted', 'benefit_changed', 'benefit_withdrawn'],
  moderation: ['content_restored', 'content_removed', 'group_closed'],
  settings: ['settings_changed', 'rates_changed', 'import_applied'],
} as const;

export type AuditKind = keyof typeof actionsByKind;
export const auditKinds = Object.keys(actionsByKind) as AuditKind[];

export type AuditAction = (typeof actionsByKind)[AuditKind][number];
export const auditActions: AuditAction[] = Object.values(actionsByKind).flat();

export function listAuditActions(kind: AuditKind | undefined): readonly AuditAction[] {
  return kind ? actionsByKind[kind] : auditActions;
}

/** Whether the details of `action` are withheld once the person concerned is erased. */
export function hasProfileDetails(action: AuditAction): boolean {
  return action === 'contact_changed' || action === 'salary_changed' || action === 'bank_details_changed';
}

export type AuditValue = string | number | boolean | null;

/** A change holds `field`, `from` and `to`; a decision holds `targetType` and `targetId`. */
export type AuditDetails = Record<string, AuditValue>;
