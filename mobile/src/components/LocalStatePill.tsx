import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../i18n';
import type { LocalState } from '../lib/outboxStore';
import type { Tone } from '../theme';
import { Pill } from './Pill';

export const appearanceByLocalState: Record<LocalState, { label: TranslationKey; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

type Props = { state: LocalState };

export function LocalStatePill({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { label, tone } = appearanceByLocalState[state];
  return <Pill label={t(label)} tone={tone} />;
}
