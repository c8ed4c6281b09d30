import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createDeviceMapProvider } from '../mapProvider';
import { GoogleTileMap } from '../mapView';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const TILE_MAP_PROPS = {
  region: { center: { lat: 1, lon: 2 }, latSpan: 3, lonSpan: 4 },
  lines: [{ color: 'red', coordinates: [{ lat: 5, lon: 6 }] }],
  lineWidth: 4,
  markers: [],
  isDark: true,
  onLoaded: jest.fn(),
};

const getProps = (type: string) => screen.UNSAFE_getByType(type).props;

function watchConnectivity(initialState: object) {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const unsubscribe = createDeviceMapProvider(jest.fn()).watchConnectivity(listener);
  return { listener, remove, unsubscribe, emitState: jest.mocked(addNetworkStateListener).mock.lastCall[0] };
}

test.each([
  [{ [Platform.OS]: true }, GoogleTileMap],
  [{ android: true, ios: true, [Platform.OS]: false }, null],
  [undefined, null],
])('offers tiles only with a key for this platform: %j', (hasGoogleMapsKey, expected) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  expect(createDeviceMapProvider(jest.fn()).TileMap).toBe(expected);
});

test("an adapter's Wi-Fi without internet counts as offline", async () => {
  const { listener } = watchConnectivity({ isConnected: true, isInternetReachable: false });
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a late initial state does not override a change event', async () => {
  const { listener, emitState } = watchConnectivity({ isInternetReachable: false });

  emitState({ isInternetReachable: true });
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('nothing is reported after unsubscribing', async () => {
  const { listener, remove, unsubscribe } = watchConnectivity({ isInternetReachable: true });

  unsubscribe();
  await Promise.resolve();

  expect(remove).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});

test('passes the region, style and lines to a Google map', () => {
  render(<GoogleTileMap {...TILE_MAP_PROPS} />);

  expect(getProps('MapView')).toMatchObject({
    provider: 'google',
    userInterfaceStyle: 'dark',
    initialRegion: { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 },
    onMapLoaded: TILE_MAP_PROPS.onLoaded,
  });
  expect(getProps('Polyline')).toMatchObject({ strokeColor: 'red', coordinates: [{ latitude: 5, longitude: 6 }] });
});

test('a marker change does not send the route again', () => {
  render(<GoogleTileMap {...TILE_MAP_PROPS} />);
  const { coordinates } = getProps('Polyline');

  screen.rerender(
    <GoogleTileMap {...TILE_MAP_PROPS} markers={[{ id: 'cursor', coordinate: { lat: 7, lon: 8 }, icon: null }]} />,
  );

  expect(getProps('Marker').coordinate).toEqual({ latitude: 7, longitude: 8 });
  expect(getProps('Polyline').coordinates).toBe(coordinates);
});
