import type { EventSummary } from '@parvis/core/api/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Pill } from '../Pill';

type DisplayStatus = EventSummary['status'] | 'registered' | 'waitlisted';

const toneByStatus: Record<DisplayStatus, Tone> = {
  open: 'primary',
  full: 'neutral',
  registered: 'success',
  waitlisted: 'warning',
  cancelled: 'danger',
  past: 'neutral',
};

/** The user's own registration takes precedence until the event is over or cancelled. */
function getDisplayStatus({ status, registrationStatus }: EventSummary): DisplayStatus {
  if (status === 'cancelled' || status === 'past') return status;
  return registrationStatus === null || registrationStatus === 'cancelled' ? status : registrationStatus;
}

export function getEventTone(event: EventSummary): Tone {
  return toneByStatus[getDisplayStatus(event)];
}

type Props = { event: EventSummary };

export function EventStatusPill({ event }: Props): ReactNode {
  const { t } = useTranslation();
  const labelByStatus: Record<DisplayStatus, string> = {
    open: t('{{count}} seats left', { count: event.seatsLeft }),
    full: t('Full'),
    registered: t('Registered'),
    waitlisted: t('Waitlisted'),
    cancelled: t('Cancelled'),
    past: t('Ended'),
  };
  return <Pill label={labelByStatus[getDisplayStatus(event)]} tone={getEventTone(event)} />;
}
