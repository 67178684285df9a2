import type { LineFlag } from '@parvis/core/rules/expenses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { warningByLineFlag } from '../../../config/expenses';
import { useFormatters } from '../../../lib/formatters';

export function LineWarnings({ flags }: { flags: LineFlag[] }): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useFormatters();
  const warnings = flags.flatMap((flag) => warningByLineFlag[flag] ?? []);
  return (
    <>
      {flags.includes('charge_reversed') && (
        <Notice tone="danger" message={formatViolation({ code: 'line_charge_reversed' })} />
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={t(warning)} />
      ))}
    </>
  );
}
