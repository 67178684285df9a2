import type { PayoutRunSummary } from '@parvis/core/api/payouts';
import { hasPayrollAmounts } from '@parvis/core/rules/payouts';
import { useTranslation } from 'react-i18next';

/** Names the files that move money and were never downloaded, since nobody is paid until they are sent. */
export function useUnsentFileWarning(run: PayoutRunSummary): string | null {
  const { t } = useTranslation();
  if (run.status === 'cancelled') return null;
  const warnings = [
    run.transferCents > 0 && !run.bankFileDownloadedAt && t('The bank file has not been downloaded.'),
    hasPayrollAmounts(run) &&
      !run.payrollSheetDownloadedAt &&
      t('The payroll sheet has not been downloaded.'),
  ];
  return warnings.filter(Boolean).join(' ') || null;
}
