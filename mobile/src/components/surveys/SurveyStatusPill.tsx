import type { SurveySummary } from '@parvis/core/api/surveys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

type Props = { survey: SurveySummary };

export function SurveyStatusPill({ survey }: Props): ReactNode {
  const { t } = useTranslation();
  if (survey.phase === 'draft') return <Pill label={t('Draft')} />;
  if (survey.phase === 'scheduled') return <Pill label={t('Scheduled')} tone="warning" />;
  if (survey.phase === 'closed') return <Pill label={t('Ended')} />;
  return survey.answered ? (
    <Pill label={t('Answered')} tone="success" />
  ) : (
    <Pill label={t('To answer')} tone="primary" />
  );
}
