import type { EventDetail } from '@parvis/core/api/events';
import { validateEventActive } from '@parvis/core/rules/events';
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { ActionBar, type Actions } from '../../components/ActionBar';
import { formatEventSchedule } from '../../components/events/eventSchedule';
import { EventStatusPill } from '../../components/events/EventStatusPill';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useEvent, useEventCommands } from '../../services/events';
import { useFileDownloader } from '../../services/files';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { LinkedText } from '../../components/LinkedText';

type EventProps = { event: EventDetail };

function useRegistrationActions({ id, status, registrationStatus, actions }: EventDetail): Actions {
  const { t } = useTranslation();
  const { registerForEvent, cancelRegistration } = useEventCommands();
  const cancellationTexts =
    registrationStatus === 'waitlisted'
      ? {
          label: t('Leave the waitlist'),
          confirmation: {
            title: t('Leave the waitlist?'),
            message: t('If you join again, you start at the end of the list.'),
            cancelLabel: t('Stay on the list'),
          },
        }
      : {
          label: t('Cancel my registration'),
          confirmation: {
            title: t('Cancel your registration?'),
            message: t('Your seat becomes free for someone else.'),
            cancelLabel: t('Keep my seat'),
          },
        };
  return [
    actions.includes('register') && {
      label: status === 'full' ? t('Join the waitlist') : t('Register'),
      run: () => registerForEvent(id),
    },
    actions.includes('unregister') && {
      ...cancellationTexts,
      variant: 'secondary',
      run: () => cancelRegistration(id),
    },
  ];
}

function EventNotice({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  if (event.status === 'cancelled')
    return <Notice tone="danger" message={t('This event will not take place.')} />;
  if (event.status === 'past' || event.waitlistPosition === null) return null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('You are number {{position}} on the waitlist', { position: event.waitlistPosition })}
      message={t('When your turn comes, you are registered and notified.')}
    />
  );
}

function OrganiserCard({ event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelEvent } = useEventCommands();
  const { id, registeredCount, waitlistedCount } = event;
  return (
    <SectionCard>
      <IconRow
        icon={Users}
        title={t('Who is coming')}
        caption={`${t('{{count}} registered', { count: registeredCount })} · ${t('{{count}} on the waitlist', { count: waitlistedCount })}`}
        onPress={() => navigation.navigate('EventAttendees', { id })}
      />
      {event.actions.includes('cancel') && (
        <ActionBar
          actions={[
            {
              label: t('Cancel the event'),
              variant: 'danger',
              confirmation: {
                title: t('Cancel this event?'),
                message: t('Everyone registered or on the waitlist is told. This cannot be undone.'),
                cancelLabel: t('Keep the event'),
              },
              run: () => cancelEvent(id),
            },
          ]}
        />
      )}
    </SectionCard>
  );
}

function EventPage({ event, onRefresh }: EventProps & { onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const downloadFile = useFileDownloader();
  const registrationActions = useRegistrationActions(event);
  const { id, actions, capacity } = event;
  const isActive = validateEventActive(event.status) === null;
  const availability =
    event.waitlistedCount > 0
      ? t('{{count}} on the waitlist', { count: event.waitlistedCount })
      : t('{{count}} seats left', { count: event.seatsLeft });

  useHeaderAction(
    actions.includes('edit')
      ? { icon: Pencil, label: t('Edit event'), onPress: () => navigation.navigate('EditEvent', { id }) }
      : null,
  );

  return (
    <ScrollPage onRefresh={onRefresh} actions={registrationActions}>
      <EventNotice event={event} />
      <DetailHead title={event.title} status={<EventStatusPill event={event} />}>
        <IconRow icon={CalendarDays} title={formatEventSchedule(event, formatters)} />
        <IconRow icon={MapPin} color="violet" title={event.place} />
        <IconRow
          icon={Armchair}
          color="successText"
          title={t('{{taken}} of {{count}} seats taken', { taken: event.registeredCount, count: capacity })}
          caption={isActive ? availability : undefined}
        />
        {isActive && (
          <>
            <ProgressTrack label={t('Seats taken')} fraction={event.registeredCount / capacity} />
            <ActionBar
              actions={[
                {
                  label: t('Add to calendar'),
                  icon: CalendarPlus,
                  variant: 'secondary',
                  run: () => downloadFile(`/events/${id}/calendar`, 'event.ics'),
                },
              ]}
            />
          </>
        )}
      </DetailHead>
      {event.description !== '' && (
        <SectionCard title={t('About this event')}>
          <LinkedText text={event.description} color="secondaryText" selectable />
        </SectionCard>
      )}
      {actions.includes('list_attendees') && <OrganiserCard event={event} />}
    </ScrollPage>
  );
}

type Props = { id: string };

export function EventScreen({ id }: Props): ReactNode {
  const query = useEvent(id);
  return (
    <QueryState query={query}>{(event) => <EventPage event={event} onRefresh={query.refetch} />}</QueryState>
  );
}
