import type { FlagCount } from '@parvis/core/api/payouts';
import type { PayeeFlag } from '@parvis/core/rules/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n';
import type { Tone } from '../../theme';
import { Row } from '../Flex';
import { Notice } from '../Notice';
import { Pill } from '../Pill';

const appearanceByFlag: Record<PayeeFlag, { tone: Tone; label: TranslationKey; advice: TranslationKey }> = {
  bank_details_outdated: {
    tone: 'danger',
    label: 'Bank details changed since',
    advice:
      'The bank file still has the previous account. If you have not sent it, cancel this run and create another.',
  },
  bank_details_changed: {
    tone: 'warning',
    label: 'New bank details',
    advice: 'Nothing has been paid to these details yet. If in doubt, check them in person.',
  },
  matches_card_charge: {
    tone: 'warning',
    label: 'Matches a card payment',
    advice: 'The company card may already have paid an expense that is claimed as own money.',
  },
  left_company: {
    tone: 'warning',
    label: 'Has left the company',
    advice: 'Check that a last pay will carry any payroll amount. Loans and advances are settled by hand.',
  },
  deduction_over_salary: {
    tone: 'warning',
    label: 'Deduction above salary',
    advice: 'To deduct less, defer an instalment while it is in no run.',
  },
  no_bank_details: {
    tone: 'primary',
    label: 'No bank details',
    advice: 'Reports go to payroll. Loans and advances are paid by hand.',
  },
  bank_outside_eea: {
    tone: 'primary',
    label: 'Account outside the EEA',
    advice: 'Reports go to payroll. Loans and advances are paid by hand.',
  },
};

export function FlagPills({ flags }: { flags: PayeeFlag[] }): ReactNode {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {flags.map((flag) => (
        <Pill key={flag} tone={appearanceByFlag[flag].tone} label={t(appearanceByFlag[flag].label)} />
      ))}
    </Row>
  );
}

export function FlagNotices({ flagCounts }: { flagCounts: FlagCount[] }): ReactNode {
  const { t } = useTranslation();
  return flagCounts.map(({ flag, payeeCount }) => {
    const { tone, label, advice } = appearanceByFlag[flag];
    return (
      <Notice
        key={flag}
        tone={tone}
        title={`${t(label)} · ${t('{{count}} people', { count: payeeCount })}`}
        message={t(advice)}
      />
    );
  });
}
