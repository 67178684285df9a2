import type { StaffMember } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';

type Props = { person: StaffMember };

export function AccountPill({ person }: Props): ReactNode {
  const { t } = useTranslation();
  if (!person.active) return <Pill label={t('Has left')} />;
  if (person.joined) return <Pill label={t('Has joined')} tone="success" />;
  if (person.invitedAt) return <Pill label={t('Invited')} tone="primary" />;
  return <Pill label={t('Not invited')} tone="warning" />;
}
