import type { AttendeeStatus } from '@parvis/core/rules/events';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAttendees, useEvent } from '../../services/events';
import { ListPage } from '../../templates/ListPage';

type Props = { id: string };

export function AttendeesScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AttendeeStatus>('registered');
  const eventQuery = useEvent(id);
  const attendeeQuery = useAttendees(id, status);
  const isWaitlist = status === 'waitlisted';
  return (
    <QueryState query={eventQuery}>
      {(event) => (
        <ListPage
          query={attendeeQuery}
          items={attendeeQuery.data}
          header={
            <>
              <SectionTitle title={event.title} />
              <SegmentedControl<AttendeeStatus>
                value={status}
                options={[
                  { value: 'registered', label: t('{{count}} registered', { count: event.registeredCount }) },
                  {
                    value: 'waitlisted',
                    label: t('{{count}} on the waitlist', { count: event.waitlistedCount }),
                  },
                ]}
                onChange={setStatus}
              />
            </>
          }
          renderItem={(attendee, index) => (
            <ListCard>
              <PersonRow
                person={attendee}
                caption={attendee.department}
                trailing={
                  isWaitlist && <Pill tone="warning" label={t('No. {{position}}', { position: index + 1 })} />
                }
              />
            </ListCard>
          )}
          empty={{
            icon: Users,
            title: isWaitlist ? t('Nobody is waiting for a seat') : t('Nobody is registered'),
          }}
        />
      )}
    </QueryState>
  );
}
