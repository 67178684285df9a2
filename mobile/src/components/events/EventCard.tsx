import type { EventSummary } from '@parvis/core/api/events';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormatters } from '../../lib/formatters';
import { Column, Row } from '../Flex';
import { Icon, type IconType } from '../Icon';
import { ListCard } from '../ListCard';
import { Text } from '../Text';
import { formatEventSchedule } from './eventSchedule';
import { EventStatusPill, getEventTone } from './EventStatusPill';

function CaptionRow({ icon, text }: { icon: IconType; text: string }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} color="mutedText" size={14} />
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

type Props = { event: EventSummary };

export function EventCard({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  return (
    <ListCard edgeTone={getEventTone(event)} onPress={() => navigation.navigate('Event', { id: event.id })}>
      <Row wrap>
        <Text variant="strong" reflow numberOfLines={3}>
          {event.title}
        </Text>
        <EventStatusPill event={event} />
      </Row>
      <Column gap="xs">
        <CaptionRow icon={Clock} text={formatEventSchedule(event, formatters)} />
        <CaptionRow icon={MapPin} text={event.place} />
      </Column>
    </ListCard>
  );
}
