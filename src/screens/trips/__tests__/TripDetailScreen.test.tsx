import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { getGraphLabels, openTrip, scrubTo } from '../../../../test/helpers/historyScreens';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import * as graphGeometry from '../../../components/charts/graphGeometry';
import type { MapProvider } from '../../../components/map/mapProvider';
import * as routeGeometry from '../../../components/map/routeGeometry';

const ENGINE_VALUES = { rpm: 2400, consumptionLph: 3.6, consumptionL100: 6 };

async function openDetail({ pointCount = 601, getValues = (_index: number) => ({}), trip = {}, map = undefined } = {}) {
  const app = await renderApp({
    map,
    prepare: (services) => insertTripWithPoints(services, pointCount, getValues, trip),
  });
  await openTrip('Morning drive');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the summary shows the figures, with consumption over the distance that had a fuel rate', async () => {
  await openDetail({ trip: { movingTimeS: 540, maxSpeedKmh: 104, fuelUsedL: 0.4, fuelDistanceM: 5000 } });

  expect(screen.getByText('Today, 07:00 to 07:10 · Golf')).toBeOnTheScreen();
  for (const label of [
    'Distance: 10.0 km',
    'Duration: 10:00',
    'Moving: 9:00',
    'Max: 104 km/h',
    'Consumption: 8.0 L/100',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a trip with engine data has four graphs, each with a text summary', async () => {
  await openDetail({ getValues: (index) => ({ ...ENGINE_VALUES, altM: 100 + index }) });

  expect(getGraphLabels()).toEqual([
    'Speed graph, from 60 to 60 km/h',
    'Altitude graph, from 100 to 700 m',
    'Engine graph, from 2,400 to 2,400 rpm',
    'Consumption graph, from 6.0 to 6.0 L/100',
  ]);
});

test('on the distance axis, the cursor reads out the distance', async () => {
  await openDetail();

  await pressControl('Distance', 'radio');
  await scrubTo(0.5);

  expect(screen.getByText('60 km/h at 5.0 km')).toBeOnTheScreen();
});

test('at a standstill the cursor reads the fuel rate', async () => {
  const idleValues = { speedKmh: 0, rpm: 800, consumptionLph: 0.7 };
  await openDetail({ getValues: (index) => (index < 100 ? idleValues : ENGINE_VALUES) });
  await pressControl('Compare', 'switch');

  await scrubTo(0);

  expect(screen.getByLabelText('Consumption: 0.7 L/h')).toBeOnTheScreen();
});

test('scrubbing builds no path', async () => {
  const builders = [jest.spyOn(graphGeometry, 'buildLinePaths'), jest.spyOn(routeGeometry, 'buildRoutePath')];
  await openDetail({ getValues: () => ENGINE_VALUES });
  await pressControl('Compare', 'switch');
  const getCallCounts = () => builders.map((builder) => builder.mock.calls.length);
  const callCounts = getCallCounts();

  await scrubTo(0.1);
  await scrubTo(0.9);

  expect(screen.getByLabelText('At: 07:09')).toBeOnTheScreen();
  expect(callCounts).not.toContain(0);
  expect(getCallCounts()).toEqual(callCounts);
});

test('a screen reader steps the cursor along a graph', async () => {
  await openDetail({ getValues: (index) => ({ speedKmh: index }) });
  const getGraph = () => screen.getByRole('slider', { name: /^Speed/ });
  const stepCursor = () =>
    runInApp(() => fireEvent(getGraph(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

  await stepCursor();
  await stepCursor();

  expect(getGraph()).toHaveAccessibilityValue({ text: '31 km/h at 07:00' });
});

test('the driving style shows time and consumption by band', async () => {
  await openDetail({ getValues: () => ENGINE_VALUES, trip: { fuelUsedL: 0.6, fuelDistanceM: 10_000 } });

  for (const label of ['60–80: 10:00', '2,000–3,000: 10:00', '60–80: 6.0 L/100', 'Fuel used: 0.60 L']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a trip without points still shows its summary', async () => {
  await openDetail({ pointCount: 0, trip: { distanceM: 3000, durationS: 60 } });

  expect(screen.getByText('This trip has no recorded route.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
});

test('deleting from the menu returns to the log', async () => {
  await openDetail();

  await pressControl('More actions');
  await pressControl('Delete trip');
  await pressControl('Delete');

  expect(screen.getByText('No trips yet — start one from the dashboard.')).toBeOnTheScreen();
});

describe('with a map key', () => {
  function createTileProvider(isOnline: boolean): MapProvider {
    return {
      TileMap: (props) => <View testID="tile-map" {...props} />,
      watchConnectivity(listener) {
        listener(isOnline);
        return () => {};
      },
    };
  }

  test('the grid covers the tile map until its tiles have loaded', async () => {
    await openDetail({ map: createTileProvider(true) });
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();

    await runInApp(screen.getByTestId('tile-map').props.onLoaded);

    expect(screen.queryByTestId('route-grid')).toBeNull();
  });

  test('offline, only the grid is shown', async () => {
    await openDetail({ map: createTileProvider(false) });

    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map')).toBeNull();
  });
});
