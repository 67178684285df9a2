import type { EventStage } from '@parvis/core/rules/events';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/events/EventCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProfile } from '../../context/ProfileContext';
import type { TranslationKey } from '../../i18n';
import { useEvents } from '../../services/events';
import { ListPage } from '../../templates/ListPage';

const emptyMessageByStage: Record<EventStage, TranslationKey> = {
  upcoming: 'Everyone is notified when an event is planned.',
  mine: 'Events appear here once you register for them.',
  past: 'Events appear here once they are over.',
};

type Props = { stage?: EventStage };

export function EventsScreen({ stage = 'upcoming' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEvents(stage);
  const isHr = useProfile().role === 'hr';
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <SegmentedControl<EventStage>
          value={stage}
          options={[
            { value: 'upcoming', label: t('Upcoming') },
            { value: 'mine', label: t('My events') },
            { value: 'past', label: t('History') },
          ]}
          onChange={(value) => navigation.navigate('Main', { screen: 'Events', params: { stage: value } })}
        />
      }
      renderItem={(event) => <EventCard event={event} />}
      empty={{ icon: CalendarDays, title: t('No events here'), message: t(emptyMessageByStage[stage]) }}
      addButton={isHr ? { label: t('New event'), onPress: () => navigation.navigate('NewEvent') } : undefined}
    />
  );
}
