import { screen } from '@testing-library/react-native';

import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import type { Trip } from '../../../database/entities';

/** Today is Monday 4 January 2027. */
async function openOdometer(trips: Partial<Trip>[] = []) {
  const app = await renderApp({
    async prepare(services) {
      for (const trip of trips) await insertFinishedTrip(services, trip);
    },
  });
  await pressControl('Odometer', 'tab');
  return app;
}

const getTotalLabel = () => screen.getByLabelText(/^Total distance/).props['aria-label'];

test('shows the driving time and the average speed over it', async () => {
  await openOdometer([{ distanceM: 130_000, durationS: 9000, movingTimeS: 7800 }]);

  expect(screen.getByLabelText('Driving time: 2:10 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 60 km/h')).toBeOnTheScreen();
});

test('the arrows move one period back and forth', async () => {
  await openOdometer([{ startedAtMs: Date.UTC(2026, 11, 30), distanceM: 7000 }]);

  await pressControl('Previous week');
  expect(getTotalLabel()).toBe('Total distance: 7.0 km');

  await pressControl('Next week');
  expect(screen.getByText('4 to 10 January')).toBeOnTheScreen();
});

test('a future period cannot be opened', async () => {
  await openOdometer();

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('a trip dated tomorrow in another time zone can be reached', async () => {
  await openOdometer([{ startedAtMs: Date.UTC(2027, 0, 4, 12), utcOffsetMinutes: 13 * 60 }]);
  await pressControl('Day', 'radio');

  await pressControl('Next day');

  expect(getTotalLabel()).toBe('Total distance: 10.0 km');
});

test('tapping bars leads from a year down to a day', async () => {
  await openOdometer([{ startedAtMs: Date.UTC(2026, 5, 17, 9) }]);
  await pressControl('Year', 'radio');
  await pressControl('Previous year');

  await pressControl('June 2026: 10.0 km');
  await pressControl('15 to 21 June 2026: 10.0 km');
  await pressControl(/17 June 2026: 10.0 km/);

  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(screen.getByLabelText('08:00 to 12:00: 10.0 km')).toBeOnTheScreen();
});

test('the vehicle filter limits the total to one vehicle', async () => {
  const { services } = await openOdometer([{ distanceM: 10_000 }]);
  await runInApp(async () => {
    const vehicleId = await services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' });
    await insertFinishedTrip(services, { vehicleId, distanceM: 4000 });
  });

  await pressControl('Van', 'radio');

  expect(getTotalLabel()).toBe('Total distance: 4.0 km');
});

test('unassigned trips have a row of their own', async () => {
  await openOdometer([{ vehicleId: null }]);

  expect(screen.getByText('Trips of deleted vehicles')).toBeOnTheScreen();
});

test('a new trip updates the open screen, running odometer included', async () => {
  const { services } = await openOdometer([{ startedAtMs: Date.UTC(2026, 0, 1), distanceM: 1_200_000 }]);

  await runInApp(() => insertFinishedTrip(services, { distanceM: 3400 }));

  expect(getTotalLabel()).toBe('Total distance: 3.4 km');
  expect(screen.getByText('Odometer 1,203.4 km')).toBeOnTheScreen();
});
