import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { createFaultyConnection } from '../../../../dev/standins/faultyConnection';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';

jest.mock('expo-keep-awake');

async function renderRecordingTrip(dependencies = createNodeDependencies()) {
  const app = await renderApp({ dependencies });
  await app.driveAtSpeed(60, 3);
  await pressControl('Start trip');
  await app.driveAtSpeed(60, 30);
  return app;
}

describe('the gauge', () => {
  it('shows the speed and the accuracy', async () => {
    const { driveAtSpeed } = await renderApp();
    await driveAtSpeed(87, 3);

    expect(screen.getByLabelText('Speed: 87 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('GPS: ±5 m')).toBeOnTheScreen();
  });

  it('shows a dash and "Searching" after 5 s without a fix', async () => {
    const { advanceTime, driveAtSpeed } = await renderApp();
    await driveAtSpeed(87, 3);
    await advanceTime(5000);

    expect(screen.getByLabelText('Speed: not available')).toHaveTextContent('—');
    expect(screen.getByLabelText('GPS: Searching')).toBeOnTheScreen();
  });

  it('reports a weak signal while fixes are too inaccurate', async () => {
    const { driveAtSpeed } = await renderApp();
    await driveAtSpeed(87, 3);
    await driveAtSpeed(87, 6, { overrides: { accuracyM: 80 } });

    expect(screen.getByLabelText('GPS: Weak signal')).toBeOnTheScreen();
  });

  it('adds the open trip to the odometer', async () => {
    await renderRecordingTrip();

    expect(screen.getByLabelText('Odometer: 0.5 km')).toBeOnTheScreen();
  });

  it('is current again when the Dashboard returns from another tab', async () => {
    const { driveAtSpeed } = await renderApp();
    await pressControl('Trips', 'tab');
    await driveAtSpeed(42, 3);
    await pressControl('Dashboard', 'tab');

    expect(screen.getByLabelText('Speed: 42 km/h')).toBeOnTheScreen();
  });
});

describe('the trip card', () => {
  it('shows the figures of the open trip', async () => {
    await renderRecordingTrip();

    for (const label of ['Distance: 0.5 km', 'Duration: 0:30', 'Average: 60 km/h', 'Max: 60 km/h']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('stays paused while driving after Pause', async () => {
    const { driveAtSpeed } = await renderRecordingTrip();
    await pressControl('Pause trip');
    await driveAtSpeed(60, 30);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 0.5 km')).toBeOnTheScreen();
  });

  it('records again after Resume', async () => {
    await renderRecordingTrip();
    await pressControl('Pause trip');
    await pressControl('Resume trip');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('shows an automatic pause', async () => {
    const { driveAtSpeed } = await renderRecordingTrip();
    await driveAtSpeed(0, 610);

    expect(screen.getByText('Paused until you move')).toBeOnTheScreen();
  });
});

it('keeps the screen awake only once a trip records', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressControl('Start trip');
  expect(useKeepAwake).toHaveBeenCalled();
});

describe('while writes fail', () => {
  const BANNER_TITLE = 'Can’t save your trip right now';

  async function renderTripOnFullDisk() {
    const dependencies = createNodeDependencies();
    const { openConnection } = dependencies;
    const disk = { isFull: false };
    dependencies.openConnection = async () => createFaultyConnection(await openConnection(), () => disk.isFull);
    dependencies.reportError = jest.fn();
    const app = await renderRecordingTrip(dependencies);
    disk.isFull = true;
    await app.driveAtSpeed(60, 10);
    return { ...app, disk };
  }

  it('shows a banner until writing works again', async () => {
    const { disk, driveAtSpeed } = await renderTripOnFullDisk();
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

    disk.isFull = false;
    await driveAtSpeed(60, 10);
    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('returns to the banner after Stop on another tab', async () => {
    await renderTripOnFullDisk();
    await pressControl('Trips', 'tab');
    await pressControl('Stop trip');

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

describe('without background permission', () => {
  function renderForegroundOnlyTrip() {
    const dependencies = createNodeDependencies();
    dependencies.permissionSource.store.setState({ backgroundLocation: 'requestable' });
    return renderRecordingTrip(dependencies);
  }

  it('warns at Start', async () => {
    await renderForegroundOnlyTrip();

    expect(screen.getByText('Keep Waymeter open to record')).toBeOnTheScreen();
  });

  it('warns on return', async () => {
    const { dependencies, driveAtSpeed } = await renderForegroundOnlyTrip();
    await runInApp(() => dependencies.appVisibility.setVisible(false));
    await driveAtSpeed(60, 60);
    await runInApp(() => dependencies.appVisibility.setVisible(true));

    expect(screen.getByText('Your trip has a gap')).toBeOnTheScreen();
  });

  it('removes the warning once the permission is granted from it', async () => {
    await renderForegroundOnlyTrip();
    await pressControl('Allow in background');
    await pressControl('Allow in background');

    expect(screen.queryByText('Keep Waymeter open to record')).not.toBeOnTheScreen();
  });
});

describe('switching the vehicle during a trip', () => {
  async function selectSecondVehicle() {
    const { services } = await renderRecordingTrip();
    await runInApp(() => services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' }));
    await pressControl('Vehicle: Golf');
    await pressControl(/^Van/, 'radio');
  }

  it('switches after the trip is stopped', async () => {
    await selectSecondVehicle();
    await pressControl('Stop trip');

    expect(screen.getByRole('button', { name: 'Vehicle: Van' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  it('changes nothing when the user keeps recording', async () => {
    await selectSecondVehicle();
    await pressControl('Keep recording');

    expect(screen.getByRole('button', { name: 'Vehicle: Golf' })).toBeOnTheScreen();
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});
