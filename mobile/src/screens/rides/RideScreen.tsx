import type { Ride } from '@parvis/core/api/rides';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { RideMap } from '../../components/rides/RideMap';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useRide, useRideCommands } from '../../services/rides';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { toMapRoute, useRideStatus } from './RideCard';
import { RideRequests } from './RideRequests';

function RequestNotice({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const driver = { name: ride.driver.name };
  if (ride.departed || ride.status === 'cancelled') return null;
  if (ride.requestStatus === 'accepted')
    return <Notice tone="success" icon={CircleCheck} message={t('Your seat is confirmed.')} />;
  if (ride.requestStatus === 'declined')
    return <Notice tone="warning" message={t('{{name}} cannot take you this time.', driver)} />;
  if (ride.requestStatus !== 'pending') return null;
  return (
    <Notice
      message={
        ride.status === 'full'
          ? t('The ride is full. Your request stays open in case a seat is freed.')
          : t('Your request is waiting for {{name}} to answer.', driver)
      }
    />
  );
}

function RideDetail({ ride, onRefresh }: { ride: Ride; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const commands = useRideCommands();
  const status = useRideStatus(ride);
  const isDriver = useProfile().id === ride.driverId;
  const { id, actions } = ride;
  const route = toMapRoute(ride);
  useHeaderAction(
    actions.includes('edit')
      ? { icon: Pencil, label: t('Edit ride'), onPress: () => navigation.navigate('EditRide', { id }) }
      : null,
  );

  return (
    <ScrollPage
      onRefresh={onRefresh}
      actions={[
        actions.includes('cancel') && {
          label: t('Cancel ride'),
          variant: 'danger',
          confirmation: {
            title: t('Cancel this ride?'),
            message: t('Everyone who has or asked for a seat is told.'),
            cancelLabel: t('Keep the ride'),
          },
          run: () => commands.cancelRide(id),
        },
        isDriver && {
          label: t('Offer again'),
          variant: 'secondary',
          run: () => navigation.navigate('NewRide', { copyId: id }),
        },
        actions.includes('withdraw') && {
          label: ride.requestStatus === 'accepted' ? t('Give up my seat') : t('Withdraw my request'),
          variant: 'danger',
          confirmation: {
            title: t('Leave this ride?'),
            message: t('You can ask again while a seat is free.'),
          },
          run: () => commands.withdrawRequest(id),
        },
        actions.includes('request') && { label: t('Request a seat'), run: () => commands.requestSeat(id) },
      ]}
    >
      <RequestNotice ride={ride} />
      <DetailHead
        person={ride.driver}
        title={formatInstant(ride.departAt, 'EEEE d MMMM')}
        amount={formatInstant(ride.departAt, 'HH:mm')}
        status={<Pill {...status} />}
      >
        <DetailRow label={t('Leaving from')} value={ride.originLabel} />
        <DetailRow label={t('Going to')} value={ride.destLabel} />
        <DetailRow label={t('Seats taken')} value={`${ride.seats - ride.seatsLeft} / ${ride.seats}`} />
        {ride.note !== '' && <DetailRow label={t('Good to know')} value={ride.note} />}
      </DetailHead>
      <RideRequests ride={ride} />
      <Column gap="sm">
        <RideMap focus={[route.origin, route.destination]} routes={[route]} style={styles.map} />
        {ride.approximate && (
          <Text variant="caption" color="mutedText">
            {t('Points are rounded to about 1 km until your seat is confirmed.')}
          </Text>
        )}
      </Column>
    </ScrollPage>
  );
}

type Props = { id: string };

export function RideScreen({ id }: Props): ReactNode {
  const query = useRide(id);
  return (
    <QueryState query={query}>{(ride) => <RideDetail ride={ride} onRefresh={query.refetch} />}</QueryState>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
