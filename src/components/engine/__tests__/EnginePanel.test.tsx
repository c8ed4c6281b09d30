import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { PAIRED_ADAPTER } from '../../../../dev/standins/fakeBluetoothSource';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import {
  createScriptedDependencies,
  PETROL_CAR_PIDS,
  type ScriptedAdapterOptions,
} from '../../../../test/helpers/scriptedAdapter';

async function renderWithAdapter(options: ScriptedAdapterOptions = {}) {
  const { adapter, dependencies } = createScriptedDependencies(options);
  const onRender = jest.fn();
  const app = await renderApp({
    dependencies,
    prepare: (services) => services.obd.connectAdapter(PAIRED_ADAPTER),
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  await app.advanceTime(3000);
  return { ...app, adapter, onRender };
}

test('shows every reading, with consumption per hour at a standstill', async () => {
  await renderWithAdapter();

  for (const label of [
    'RPM: 1,726 rpm',
    'Consumption: 7.5 L/h',
    'Load: 20 %',
    'Fuel level: 60 %',
    'Coolant: 83 °C',
    'Oil: 96 °C',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows consumption per distance while moving', async () => {
  const { driveAtSpeed } = await renderWithAdapter();
  await driveAtSpeed(60, 5);

  expect(screen.getByLabelText('Consumption: 12.5 L/100')).toBeOnTheScreen();
});

test('shows the fuel that the open trip has used', async () => {
  const { driveAtSpeed, services } = await renderWithAdapter();
  await runInApp(services.recording.startTrip);
  await driveAtSpeed(60, 50);

  expect(screen.getByLabelText('Fuel used: 0.1 L')).toBeOnTheScreen();
});

test('a reading that the vehicle lacks shows a dash', async () => {
  await renderWithAdapter({ pids: { ...PETROL_CAR_PIDS, '5C': null } });
  expect(screen.getByLabelText('Oil: — °C')).toBeOnTheScreen();
});

test('a diesel without a fuel rate shows a dash and says why', async () => {
  await renderWithAdapter({ pids: { '0C': '1AF8', '10': '01F4', '51': '04' } });

  expect(screen.getByLabelText('Consumption: — L/h')).toBeOnTheScreen();
  expect(screen.getByText(/this diesel doesn’t report its fuel rate/)).toBeOnTheScreen();
});

test('an estimated consumption is labelled', async () => {
  const { advanceTime, services } = await renderWithAdapter({ pids: { '0B': '28', '0C': '1AF8', '0F': '41' } });
  const details = { ...DEFAULT_VEHICLE, fuelType: 'petrol', engineDisplacementL: 1.6 } as const;
  await runInApp(() => services.vehicles.updateVehicle(services.liveStore.getState().activeVehicle!, details));
  await advanceTime(1000);

  expect(screen.getByLabelText('Consumption: ≈3.0 L/h')).toBeOnTheScreen();
  expect(screen.getByText(/is an estimate/)).toBeOnTheScreen();
});

test('a failure replaces the readings, and stays during the retries', async () => {
  const { adapter, advanceTime, services } = await renderWithAdapter();
  adapter.script = () => [];
  await advanceTime(18_000);

  expect(services.obd.store.getState().status).toBe('initialising');
  expect(screen.getByRole('button', { name: 'Adapter not answering, Tries again by itself' })).toBeOnTheScreen();
});

test('the HUD shows RPM only while the adapter is live', async () => {
  const { services } = await renderWithAdapter();
  await pressControl('HUD');
  expect(screen.getByLabelText('RPM: 1,726')).toBeOnTheScreen();

  await runInApp(services.obd.disconnectAdapter);
  expect(screen.queryByLabelText(/^RPM/)).toBeNull();
});

test('a new reading leaves the other tiles and the gauge unrendered', async () => {
  const { adapter, advanceTime } = await renderWithAdapter();
  // A render gives a host element a new props object.
  const getOtherProps = () => [/^Speed:/, /^Distance:/, /^Coolant:/].map((label) => screen.getByLabelText(label).props);
  const previousProps = getOtherProps();
  adapter.pids = { ...PETROL_CAR_PIDS, '0C': '2EE0' };
  await advanceTime(500);

  expect(screen.getByLabelText('RPM: 3,000 rpm')).toBeOnTheScreen();
  expect(getOtherProps().filter((props, index) => props !== previousProps[index])).toEqual([]);
});

test('a new reading renders nothing until the Dashboard is shown again', async () => {
  const { adapter, advanceTime, onRender } = await renderWithAdapter();
  await pressControl('Trips', 'tab');
  onRender.mockClear();
  adapter.pids = { ...PETROL_CAR_PIDS, '0C': '2EE0' };
  await advanceTime(500);
  expect(onRender).not.toHaveBeenCalled();

  await pressControl('Dashboard', 'tab');
  expect(screen.getByLabelText('RPM: 3,000 rpm')).toBeOnTheScreen();
});
