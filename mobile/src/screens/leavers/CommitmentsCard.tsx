import type { Departure } from '@parvis/core/api/leavers';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../lib/formatters';

type Props = { departure: Departure };

export function CommitmentsCard({ departure: { rides, events, pools, currency } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  if (rides.length + events.length + pools.length === 0) return null;

  function describeRide({ departAt, isDriver }: Departure['rides'][number]): string {
    const outcome = isDriver
      ? t('Will be cancelled, and its passengers told')
      : t('Their seat will be freed');
    return `${formatDateTime(departAt)}\n${outcome}`;
  }

  function describePool({ collectedCents, unconfirmedCount, isOpen }: Departure['pools'][number]): string {
    const lines = [t('{{amount}} collected', { amount: formatMoney(collectedCents, currency) })];
    if (unconfirmedCount > 0)
      lines.push(t('{{count}} contributions are not confirmed', { count: unconfirmedCount }));
    lines.push(isOpen ? t('Will be closed, and its contributors told') : t('Closed to new contributions'));
    return lines.join('\n');
  }

  return (
    <SectionCard title={t('Rides, events and pools')}>
      {rides.map((ride) => (
        <IconRow key={ride.id} icon={Car} title={ride.destLabel} caption={describeRide(ride)} />
      ))}
      {events.map(({ id, title, startAt }) => (
        <IconRow
          key={id}
          icon={CalendarDays}
          color="success"
          title={title}
          caption={`${formatDateTime(startAt)}\n${t('Their seat will be freed')}`}
        />
      ))}
      {pools.map((pool) => (
        <IconRow key={pool.id} icon={Gift} color="warning" title={pool.title} caption={describePool(pool)} />
      ))}
      {pools.some((pool) => pool.collectedCents > 0 || pool.unconfirmedCount > 0) && (
        <Notice
          tone="warning"
          message={t(
            'Parvis refunds nobody. Agree with them on who hands over or returns the money collected.',
          )}
        />
      )}
    </SectionCard>
  );
}
