import { fireEvent, screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { swipeTrip } from '../../../../test/helpers/historyScreens';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import type { Trip } from '../../../database/entities';
import { TRIP_LOG_PAGE_SIZE } from '../../../services/history/tripLog';

async function openLog(trips: Partial<Trip>[], dependencies = createNodeDependencies()) {
  const app = await renderApp({
    dependencies,
    async prepare(services) {
      for (const trip of trips) await insertFinishedTrip(services, trip);
    },
  });
  await pressControl('Trips', 'tab');
  return app;
}

const getRow = () => screen.getByRole('button', { name: /^Morning drive/ });
const requestDeletion = () =>
  runInApp(() => fireEvent(getRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));

test('a row names its title, time, vehicle, distance, duration, purpose and adapter', async () => {
  await openLog([{ hadObd: true, purpose: 'business' }]);

  expect(getRow()).toHaveAccessibleName(
    'Morning drive, 07:00 · Golf, 10.0 km, 10 min, Business, recorded with an adapter',
  );
});

test('each day has a heading and its totals', async () => {
  await openLog([{}, { distanceM: 2500 }, { startedAtMs: Date.UTC(2027, 0, 3, 12), distanceM: 150 }]);

  expect(screen.getAllByText(/^Today$|^Yesterday$|trips? · /).map((text) => text.props.children)).toEqual([
    'Today',
    '2 trips · 12.5 km',
    'Yesterday',
    '1 trip · 0.15 km',
  ]);
});

test('"Today" becomes "Yesterday" at midnight', async () => {
  const { advanceTime } = await openLog(
    [{}],
    createNodeDependencies({ startTimeMs: Date.UTC(2027, 0, 4, 23, 59, 30) }),
  );

  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await openLog(Array(TRIP_LOG_PAGE_SIZE + 2).fill({}));
  const getLoadedCount = () => screen.getByTestId('trip-list').props.data[0].data.length;
  expect(getLoadedCount()).toBe(TRIP_LOG_PAGE_SIZE);

  await runInApp(() => fireEvent(screen.getByTestId('trip-list'), 'endReached'));

  expect(getLoadedCount()).toBe(TRIP_LOG_PAGE_SIZE + 2);
});

test('the Unassigned filter lists only trips without a vehicle', async () => {
  await openLog([{ title: 'Kept', vehicleId: null }, { title: 'Commute' }]);

  await pressControl('Unassigned', 'radio');

  expect(screen.getByText('Kept')).toBeOnTheScreen();
  expect(screen.queryByText('Commute')).toBeNull();
});

test('deleting the filtered vehicle shows all trips again', async () => {
  const { services } = await openLog([{}]);
  await runInApp(() => services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' }));
  await pressControl('Van', 'radio');
  expect(screen.getByText('No trips match this filter')).toBeOnTheScreen();

  await runInApp(() => services.vehicles.deleteVehicle(services.liveStore.getState().vehicles[1].id, 'keep'));

  expect(getRow()).toBeOnTheScreen();
});

test('the purpose filter hides other trips until it is removed', async () => {
  await openLog([
    { title: 'Client', purpose: 'business' },
    { title: 'Beach', purpose: 'private' },
  ]);

  await pressControl('Filter by purpose');
  await pressControl('Business', 'radio');
  expect(screen.getByText('Client')).toBeOnTheScreen();
  expect(screen.queryByText('Beach')).toBeNull();

  await pressControl('Remove the purpose filter');
  expect(screen.getByText('Beach')).toBeOnTheScreen();
});

test('deleting the last trip by its accessibility action shows the empty log', async () => {
  await openLog([{}]);

  await requestDeletion();
  await pressControl('Delete');

  expect(screen.getByText('No trips yet — start one from the dashboard.')).toBeOnTheScreen();
});

test('a short swipe asks nothing', async () => {
  await openLog([{ id: 'commute' }]);

  await swipeTrip('commute', 30);

  expect(screen.queryByText('Delete this trip?')).toBeNull();
});

test('a cancelled deletion keeps the trip', async () => {
  await openLog([{}]);

  await requestDeletion();
  await pressControl('Cancel');

  expect(getRow()).toBeOnTheScreen();
});

test('a log that failed to load can be retried', async () => {
  const { services } = await renderApp({
    dependencies: { ...createNodeDependencies(), reportError: jest.fn() },
    prepare: insertFinishedTrip,
  });
  const renameTable = (from: string, to: string) =>
    services.database.write((transaction) => transaction.execute(`ALTER TABLE ${from} RENAME TO ${to}`));
  await renameTable('trips', 'unreadable');
  await pressControl('Trips', 'tab');

  await renameTable('unreadable', 'trips');
  await pressControl('Retry');

  expect(getRow()).toBeOnTheScreen();
});
