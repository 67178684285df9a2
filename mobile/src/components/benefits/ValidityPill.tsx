import { getBenefitValidity } from '@parvis/core/rules/benefits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '../../context/ProfileContext';
import { Pill } from '../Pill';

type Props = { validUntil: string | null };

export function ValidityPill({ validUntil }: Props): ReactNode {
  const { t } = useTranslation();
  const validity = getBenefitValidity(validUntil, useCompanyToday());
  if (validity === 'valid') return null;
  return validity === 'expiring' ? (
    <Pill label={t('Expires soon')} tone="warning" />
  ) : (
    <Pill label={t('No longer valid')} />
  );
}
