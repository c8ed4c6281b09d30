import { fireEvent, screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { FIRST_LAUNCH_PERMISSIONS } from '../../../../dev/standins/fakePermissionSource';
import { pressControl, renderApp } from '../../../../test/helpers/renderApp';

function renderFirstLaunch(regionCode = 'IE') {
  const dependencies = createNodeDependencies();
  dependencies.locale = { ...dependencies.locale, regionCode };
  dependencies.permissionSource.store.setState(FIRST_LAUNCH_PERMISSIONS);
  return renderApp({ dependencies, isOnboarded: false });
}

async function renderVehicleStep() {
  const app = await renderFirstLaunch();
  await pressControl('Not now');
  await pressControl('Continue');
  return app;
}

it('explains background location before it asks for it', async () => {
  const { dependencies } = await renderFirstLaunch();
  await pressControl('Allow location');

  expect(screen.getByText('Keep recording when the screen is off')).toBeOnTheScreen();
  expect(dependencies.permissionSource.store.getState()).toMatchObject({
    location: 'granted',
    backgroundLocation: 'requestable',
  });
});

it('requests background location when the explanation is accepted', async () => {
  const { dependencies } = await renderFirstLaunch();
  await pressControl('Allow location');
  await pressControl('Allow in background');

  expect(dependencies.permissionSource.store.getState().backgroundLocation).toBe('granted');
});

it('preselects the unit of the region', async () => {
  await renderFirstLaunch('US');
  await pressControl('Not now');

  expect(screen.getByRole('radio', { name: /Miles per hour/ })).toBeChecked();
});

it('refuses a blank vehicle name', async () => {
  const { services } = await renderVehicleStep();
  fireEvent.changeText(screen.getByLabelText('Name'), '   ');
  await pressControl('Go to dashboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/name/i);
  expect(services.liveStore.getState().vehicles).toEqual([]);
});

it('keeps the typed name after going back', async () => {
  await renderVehicleStep();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Golf');
  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Golf');
});

it('opens the Dashboard of a boat without the engine panel', async () => {
  await renderVehicleStep();
  fireEvent.changeText(screen.getByLabelText('Name'), ' Marguerite ');
  await pressControl('Boat', 'radio');
  await pressControl('Go to dashboard');

  expect(screen.getByRole('button', { name: 'Vehicle: Marguerite' })).toBeOnTheScreen();
  expect(screen.queryByText('Connect adapter')).not.toBeOnTheScreen();
});
