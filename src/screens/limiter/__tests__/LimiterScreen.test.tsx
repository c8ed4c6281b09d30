import { act, fireEvent, screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { createFaultyConnection } from '../../../../dev/standins/faultyConnection';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';

const getLimitField = () => screen.getByLabelText(/^Speed limit in/);

async function openLimiter(dependencies = createNodeDependencies()) {
  const app = await renderApp({ dependencies });
  await pressControl('Limiter off');
  return { ...app, getThresholdKmh: () => app.services.liveStore.getState().limiterConfig?.thresholdKmh };
}

it('reads back a limit typed as 65 mph', async () => {
  const { services, getThresholdKmh } = await openLimiter();
  await runInApp(() => services.settingsStore.setState({ unit: 'mph' }));
  fireEvent.changeText(getLimitField(), '65');
  await runInApp(() => fireEvent(getLimitField(), 'blur'));

  expect(getThresholdKmh()).toBeCloseTo(104.6, 1);
  expect(getLimitField()).toHaveDisplayValue('65');
});

it('saves a typed limit after a pause, but not the digits typed before it', async () => {
  const { dependencies, driveAtSpeed, getThresholdKmh } = await openLimiter();
  await pressControl('Warn me over the limit', 'switch');
  await driveAtSpeed(90, 3);
  fireEvent.changeText(getLimitField(), '11');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await runInApp(() => fireEvent.changeText(getLimitField(), '110'));

  expect(getThresholdKmh()).toBe(110);
  expect(dependencies.limiter.alertPlayer.alerts).toEqual([]);
});

it('explains an invalid limit and keeps the saved one', async () => {
  const { getThresholdKmh } = await openLimiter();
  fireEvent.changeText(getLimitField(), '450');
  await runInApp(() => fireEvent(getLimitField(), 'blur'));

  expect(screen.getByText('Enter a limit from 1 to 400 km/h.')).toBeOnTheScreen();
  expect(getThresholdKmh()).toBe(100);
});

it('steps the limit', async () => {
  const { getThresholdKmh } = await openLimiter();
  await pressControl('Raise the limit');
  await pressControl('Raise the limit');
  await pressControl('Lower the limit');

  expect(getThresholdKmh()).toBe(105);
});

it('plays the selected alert as a test, also while the limiter is off', async () => {
  const { dependencies } = await openLimiter();
  await pressControl(/^Vibration/, 'radio');
  await pressControl('Test alert');

  expect(dependencies.limiter.alertPlayer.alerts).toEqual(['vibration']);
});

it('says so when the test alert cannot play', async () => {
  const dependencies = { ...createNodeDependencies(), reportError: jest.fn() };
  dependencies.limiter.alertPlayer.playSound = () => Promise.reject(new Error('The audio session is in use.'));
  await openLimiter(dependencies);
  await pressControl('Test alert');

  expect(screen.getByText(/^The alert couldn’t play/)).toBeOnTheScreen();
});

it('reports a failed save and shows the saved state', async () => {
  const { openConnection, ...otherDependencies } = createNodeDependencies();
  let isDiskFull = false;
  await openLimiter({
    ...otherDependencies,
    reportError: jest.fn(),
    openConnection: async () => createFaultyConnection(await openConnection(), () => isDiskFull),
  });
  isDiskFull = true;
  await pressControl('Warn me over the limit', 'switch');

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Warn me over the limit' })).not.toBeChecked();
});

it('offers background location, then notifications, once the limiter is on', async () => {
  const dependencies = createNodeDependencies();
  dependencies.permissionSource.store.setState({ backgroundLocation: 'requestable', notifications: 'requestable' });
  await openLimiter(dependencies);
  expect(screen.queryByText('No alerts while the app is hidden')).toBeNull();

  await pressControl('Warn me over the limit', 'switch');
  await pressControl('Allow in background');
  await pressControl('Allow in background');
  await pressControl('Allow notifications');

  expect(dependencies.permissionSource.store.getState()).toMatchObject({
    backgroundLocation: 'granted',
    notifications: 'granted',
  });
});
