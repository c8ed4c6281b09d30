import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PAIRED_ADAPTER } from '../../dev/standins/fakeBluetoothSource';
import { getGraphLabels, openTrip, PLOT_WIDTH, scrubTo, swipeTrip } from '../helpers/historyScreens';
import { pressControl, renderApp, runInApp } from '../helpers/renderApp';
import { insertFinishedTrip } from '../helpers/tripFixtures';

const MONDAY_MS = Date.UTC(2027, 0, 4, 7);
const SUNDAY_MS = Date.UTC(2027, 0, 10, 22);

async function recordTrip({ services, driveAtSpeed }: Awaited<ReturnType<typeof renderApp>>) {
  await runInApp(services.recording.startTrip);
  await driveAtSpeed(40, 30);
  await driveAtSpeed(80, 30);
  await runInApp(services.recording.stopTrip);
}

test('1. Empty log: shows the empty-state message, and every total is 0', async () => {
  await renderApp();

  await pressControl('Trips', 'tab');
  expect(screen.getByText('No trips yet — start one from the dashboard.')).toBeOnTheScreen();

  await pressControl('Odometer', 'tab');
  for (const period of ['Day', 'Week', 'Month', 'Year']) {
    await pressControl(period, 'radio');
    expect(screen.getByLabelText('Total distance: 0.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driving time: 0:00 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trips: 0')).toBeOnTheScreen();
  }
});

test('8. Trip without adapter: has speed and altitude graphs only, and no comparison toggle', async () => {
  await recordTrip(await renderApp());

  await openTrip('Morning drive');

  expect(getGraphLabels()).toEqual(['Speed graph, from 40 to 80 km/h', 'Altitude graph, from 20 to 20 m']);
  expect(screen.queryByRole('switch', { name: 'Compare' })).toBeNull();
  expect(screen.queryByText(/rpm|consumption/i)).toBeNull();
});

test('9. Comparison view: shows three aligned lines, and the map marker follows the cursor', async () => {
  const app = await renderApp();
  await runInApp(() => app.services.obd.connectAdapter(PAIRED_ADAPTER));
  await app.driveAtSpeed(40, 5);
  await recordTrip(app);
  await openTrip('Morning drive');
  const getMarkerX = () => StyleSheet.flatten(screen.getByTestId('cursor-marker').props.style).left;

  await pressControl('Compare', 'switch');
  expect(getGraphLabels()[0]).toMatch(/^Speed graph.*Engine graph.*Consumption graph/);
  for (const name of ['speedKmh', 'rpm', 'consumptionL100']) {
    expect(screen.getByTestId(`${name}-line`).props.d).toMatch(new RegExp(`^M0,.*L${PLOT_WIDTH},[\\d.]+$`));
  }

  await scrubTo(0.25);
  const earlierMarkerX = getMarkerX();
  expect(screen.getByLabelText('Speed: 40 km/h')).toBeOnTheScreen();

  await scrubTo(0.75);
  expect(screen.getByLabelText('Speed: 80 km/h')).toBeOnTheScreen();
  // The drive heads east.
  expect(getMarkerX()).toBeGreaterThan(earlierMarkerX);
});

test('10. Weekly totals: 10 km on Monday and 5 km on Sunday make 15 km and 2 trips', async () => {
  await renderApp({
    async prepare(services) {
      await insertFinishedTrip(services, { startedAtMs: MONDAY_MS, distanceM: 10_000 });
      await insertFinishedTrip(services, { startedAtMs: SUNDAY_MS, distanceM: 5000 });
    },
  });

  await pressControl('Odometer', 'tab');
  await pressControl('Week', 'radio');

  expect(screen.getByLabelText('Total distance: 15.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trips: 2')).toBeOnTheScreen();
});

test('12. Delete trip: a confirmed swipe removes the row and reduces the totals', async () => {
  await renderApp({
    async prepare(services) {
      await insertFinishedTrip(services, { title: 'Commute', distanceM: 10_000 });
      await insertFinishedTrip(services, { id: 'errand', title: 'Errand', distanceM: 5000 });
    },
  });
  await pressControl('Odometer', 'tab');
  expect(screen.getByLabelText('Total distance: 15.0 km')).toBeOnTheScreen();
  await pressControl('Trips', 'tab');

  await swipeTrip('errand');
  await pressControl('Delete');

  expect(screen.queryByText('Errand')).toBeNull();
  await pressControl('Odometer', 'tab');
  expect(screen.getByLabelText('Total distance: 10.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trips: 1')).toBeOnTheScreen();
});
