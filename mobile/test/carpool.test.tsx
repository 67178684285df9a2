import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakeApi } from './support/fakeApi';
import { pressButton, renderApp } from './support/renderApp';

const mockPermission = { granted: false };

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => mockPermission,
  getForegroundPermissionsAsync: async () => mockPermission,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 45.76404, longitude: 4.83566 } }),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const mapSize = { width: 360, height: 240 };
const center = { lat: 45.7, lng: 4.9 };
const ride = {
  id: 'ride-1',
  driverId: 'user-2',
  driver: { name: 'Max Keller', photoUrl: null },
  originLabel: 'Vienne station',
  originLat: 45.52,
  originLng: 4.87,
  destLabel: 'Lyon office',
  destLat: 45.76,
  destLng: 4.84,
  departAt: '2030-01-07T07:00:00Z',
  status: 'open',
  seatsLeft: 2,
};
const responses = {
  'GET /rides': ({ params }) => ({
    items: ride.originLabel.includes(params.q) ? [ride] : [],
    nextCursor: null,
  }),
  'GET /map': { tiles: null, center },
  'GET /map/towns': { towns: [{ id: 1, name: 'Bron', lat: 45.73, lng: 4.91, population: 40_000 }] },
  // Never resolves, so the form stays on the screen.
  'POST /rides': () => new Promise(() => undefined),
};

async function layOutMap() {
  fireEvent((await screen.findAllByTestId('ride-map')).at(-1), 'layout', {
    nativeEvent: { layout: mapSize },
  });
}

async function openCarpool({ granted = false, hasAndroidMapsKey = false } = {}) {
  mockPermission.granted = granted;
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  await renderApp({ responses });
  fireEvent.press(screen.getAllByText('Community').at(-1));
  await pressButton('Carpool', 'tab');
  await screen.findByText(ride.originLabel);
  await layOutMap();
}

function findLastRequest(key: string) {
  return fakeApi.requests.findLast((request) => request.key === key);
}

/** Offers a ride whose origin is where `moveMap` leaves the pin, and returns the request's body. */
async function offerRide(moveMap: () => void) {
  await pressButton('Offer a ride');
  fireEvent.changeText(await screen.findByLabelText('Leaving from'), 'Bron');
  fireEvent.changeText(screen.getByLabelText('Going to'), 'Lyon');
  await pressButton(/^Meeting point:/);
  await layOutMap();
  await act(async () => moveMap());
  await pressButton('Use this point');
  await pressButton(/^Drop-off point:/);
  await pressButton('Use this point');
  await pressButton('Offer the ride');
  await waitFor(() => expect(findLastRequest('POST /rides')).toBeDefined());
  return JSON.parse(findLastRequest('POST /rides').data);
}

test('with location refused, a typed address filters the rides', async () => {
  await openCarpool();
  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Type a town or address'), 'Paris');
  expect(await screen.findByText('No rides here')).toBeOnTheScreen();
});

test('with location granted, only a rounded position leaves the device', async () => {
  await openCarpool({ granted: true });
  await waitFor(() => expect(findLastRequest('GET /rides').params).toMatchObject({ lat: 45.8, lng: 4.8 }));
});

test('with a maps key, a tap on the native map picks a point', async () => {
  await openCarpool({ hasAndroidMapsKey: true });
  const coordinate = { latitude: 45.1, longitude: 4.2 };
  const body = await offerRide(() =>
    screen.UNSAFE_getAllByType('MapView').at(-1).props.onPress({ nativeEvent: { coordinate } }),
  );
  expect(body).toMatchObject({ originLat: 45.1, originLng: 4.2 });
});

test('without a maps key, only iOS mounts the native map', async () => {
  await openCarpool();
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'android') {
  describe('the SVG map', () => {
    beforeEach(() => openCarpool());

    test('draws the names of towns', async () => {
      await waitFor(() => expect(screen.UNSAFE_getByProps({ content: 'Bron' })).toBeDefined());
    });

    test('picks the tapped point', async () => {
      const body = await offerRide(() =>
        fireGestureHandler(getByGestureTestId('map-tap'), [{ x: mapSize.width / 2, y: 0 }]),
      );
      expect(body.originLat).toBeGreaterThan(center.lat + 0.01);
      expect(body.originLng).toBeCloseTo(center.lng, 6);
    });

    test('moves west when dragged to the right', async () => {
      const body = await offerRide(() =>
        fireGestureHandler(getByGestureTestId('map-pan'), [
          { translationX: 0 },
          { translationX: 0 },
          { translationX: 100 },
        ]),
      );
      expect(body.originLng).toBeLessThan(center.lng - 0.01);
    });

    test('zooms in when pinched open', async () => {
      await waitFor(() => expect(findLastRequest('GET /map/towns')).toBeDefined());
      const { zoom } = findLastRequest('GET /map/towns').params;
      await act(async () =>
        fireGestureHandler(getByGestureTestId('map-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]),
      );
      await waitFor(() => expect(findLastRequest('GET /map/towns').params.zoom).toBe(zoom + 1));
    });
  });
}
