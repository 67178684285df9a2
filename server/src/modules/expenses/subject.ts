import type { ApprovalSubject } from '../approvals/transitions';

export const reportSubject: ApprovalSubject = {
  type: 'expense_report',
  paidStatus: 'reimbursed',
  reviewNotification: 'expense_report_to_review',
  ownerNotificationByStatus: {
    manager_approved: 'expense_report_manager_approved',
    approved: 'expense_report_approved',
    rejected: 'expense_report_rejected',
    reimbursed: 'expense_report_paid',
  },
};
