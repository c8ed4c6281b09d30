import { screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';

it('offers Retry when the database does not open, and continues once it does', async () => {
  const dependencies = createNodeDependencies();
  dependencies.openConnection = jest
    .fn(dependencies.openConnection)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  dependencies.reportError = jest.fn();
  await renderApp({ dependencies, isOnboarded: false });
  expect(screen.getByText('Couldn’t open your trip log')).toBeOnTheScreen();

  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

it('keeps recording behind the error screen when a screen fails to render', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const { driveAtSpeed, services } = await renderApp();
  await driveAtSpeed(60, 3);
  await pressControl('Start trip');
  const { activeVehicle } = services.liveStore.getState();

  await runInApp(() => services.liveStore.setState({ activeVehicle: { ...activeVehicle, name: {} } }));
  await driveAtSpeed(60, 60);
  expect(screen.getByText('Your trip is still being recorded.')).toBeOnTheScreen();

  await runInApp(() => services.liveStore.setState({ activeVehicle }));
  await pressControl('Reload');
  expect(screen.getByLabelText('Distance: 1.0 km')).toBeOnTheScreen();
});
