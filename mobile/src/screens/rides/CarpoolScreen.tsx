import { calculateDistanceMetres } from '@parvis/core/rules/geo';
import { nearbyRadiusKilometres } from '@parvis/core/rules/rides';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '../../components/fields/SearchBox';
import { Column } from '../../components/Flex';
import { RideMap } from '../../components/rides/RideMap';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../lib/debounce';
import { useIsWide } from '../../lib/layout';
import { useDevicePosition } from '../../lib/position';
import { useRides } from '../../services/rides';
import { ListPage } from '../../templates/ListPage';
import { space } from '../../theme';
import { RideCard, toMapRoute } from './RideCard';

type RideScope = 'nearby' | 'all' | 'own';

export function CarpoolScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { position, isUnavailable } = useDevicePosition({ shouldPrompt: true });
  const [selectedScope, setSelectedScope] = useState<RideScope>('nearby');
  const [typedAddress, setTypedAddress] = useState('');
  const address = useDebouncedValue(typedAddress.trim());

  // A typed address replaces the position.
  const canListNearby = position !== null && address === '';
  const scope = selectedScope === 'nearby' && !canListNearby ? 'all' : selectedScope;
  const near = scope === 'nearby' ? position : null;
  const query = useRides({ isOwn: scope === 'own', address, near });

  const routes = (query.data ?? []).map((ride) => ({
    ...toMapRoute(ride),
    onPress: () => navigation.navigate('Ride', { id: ride.id }),
  }));
  const ends = routes.flatMap(({ origin, destination }) => [origin, destination]);
  const focus = near
    ? [near, ...ends.filter((end) => calculateDistanceMetres(near, end) <= nearbyRadiusKilometres * 1000)]
    : ends;

  const scopeOptions: Option<RideScope>[] = [
    { value: 'nearby', label: t('Near me') },
    { value: 'all', label: t('All rides') },
    { value: 'own', label: t('My rides') },
  ];
  const emptyMessageByScope = {
    nearby: t('None starts or ends within {{distance}} km of you. Look at all rides, or offer one.', {
      distance: nearbyRadiusKilometres,
    }),
    all: t('Offer one, and colleagues can ask for a seat.'),
    own: t('Rides that you offer or join appear here.'),
  };

  const header = (
    <Column gap="sm">
      <SearchBox label={t('Type a town or address')} value={typedAddress} onChange={setTypedAddress} />
      {isUnavailable && (
        <Text variant="caption" color="mutedText">
          {t('Location is off. Type an address to find rides.')}
        </Text>
      )}
      <SegmentedControl
        value={scope}
        onChange={setSelectedScope}
        options={scopeOptions.filter(({ value }) => canListNearby || value !== 'nearby')}
      />
    </Column>
  );
  return (
    <View style={[styles.fill, isWide && styles.widePage]}>
      <RideMap
        focus={focus}
        routes={routes}
        position={position}
        style={isWide ? styles.wideMap : styles.map}
      />
      <View style={isWide ? styles.wideList : styles.fill}>
        <ListPage
          query={query}
          items={query.data}
          header={header}
          renderItem={(ride) => <RideCard ride={ride} position={position} />}
          empty={{
            icon: Car,
            title: t('No rides here'),
            message: address ? t('Try the name of the town alone.') : emptyMessageByScope[scope],
          }}
          addButton={{ label: t('Offer a ride'), onPress: () => navigation.navigate('NewRide') }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { height: '36%', borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  widePage: { flexDirection: 'row-reverse' },
  wideMap: { flex: 1, margin: space.md, marginStart: 0 },
  wideList: { width: 400 },
});
