import type { RideSummary } from '@parvis/core/api/rides';
import { calculateDistanceMetres, type Point } from '@parvis/core/rules/geo';
import { getDestination, getOrigin } from '@parvis/core/rules/rides';
import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import type { MapRoute } from '../../components/rides/mapContent';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import type { Tone } from '../../theme';

export function toMapRoute(ride: RideSummary): MapRoute {
  return {
    id: ride.id,
    origin: getOrigin(ride),
    destination: getDestination(ride),
    label: `${ride.originLabel} → ${ride.destLabel}`,
  };
}

export function useRideStatus(ride: RideSummary): { label: string; tone: Tone } {
  const { t } = useTranslation();
  if (ride.status === 'cancelled') return { label: t('Ride cancelled'), tone: 'danger' };
  if (ride.status === 'done') return { label: t('Ride done'), tone: 'neutral' };
  if (ride.departed) return { label: t('Departed'), tone: 'neutral' };
  if (ride.status === 'full') return { label: t('Full'), tone: 'warning' };
  return { label: t('{{count}} free seats', { count: ride.seatsLeft }), tone: 'primary' };
}

function ViewerPill({ ride }: { ride: RideSummary }): ReactNode {
  const { t } = useTranslation();
  if (ride.departed || ride.status === 'cancelled') return null;
  if (ride.requestStatus === 'accepted') return <Pill label={t('Seat confirmed')} tone="success" />;
  if (ride.requestStatus === 'pending') return <Pill label={t('Seat requested')} />;
  if (ride.requestStatus === 'declined') return <Pill label={t('Request declined')} tone="danger" />;
  return (
    ride.pendingCount > 0 && (
      <Pill label={t('{{count}} seat requests', { count: ride.pendingCount })} tone="warning" />
    )
  );
}

type Props = { ride: RideSummary; position: Point | null };

export function RideCard({ ride, position }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant, formatNumber } = useFormatters();
  const status = useRideStatus(ride);
  const captions = [useProfile().id === ride.driverId ? t('You are driving') : ride.driver.name];
  if (position) {
    const kilometres = Math.ceil(calculateDistanceMetres(position, getOrigin(ride)) / 1000);
    captions.push(t('{{distance}} km away', { distance: formatNumber(kilometres) }));
  }
  return (
    <ListCard edgeTone={status.tone} onPress={() => navigation.navigate('Ride', { id: ride.id })}>
      <Row justify="space-between" wrap>
        <Text variant="title">{formatInstant(ride.departAt, 'EEE d MMM, HH:mm')}</Text>
        <Pill {...status} />
      </Row>
      <Column gap="xs">
        <Row>
          <Icon icon={MapPin} color="primaryText" size={16} />
          <Text variant="label" numberOfLines={1}>
            {ride.originLabel}
          </Text>
        </Row>
        <Row>
          <Icon icon={CircleDot} color="successText" size={16} />
          <Text variant="label" numberOfLines={1}>
            {ride.destLabel}
          </Text>
        </Row>
      </Column>
      <Row>
        <Avatar person={ride.driver} size={24} />
        <Text variant="caption" color="secondaryText" grow>
          {captions.join(' · ')}
        </Text>
        <ViewerPill ride={ride} />
      </Row>
    </ListCard>
  );
}
