import { fireEvent, screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { FIRST_LAUNCH_PERMISSIONS } from '../../dev/standins/fakePermissionSource';
import { pressControl, renderApp, runInApp } from '../helpers/renderApp';

async function finishOnboardingWithLocationDenied() {
  const dependencies = createNodeDependencies();
  dependencies.permissionSource.store.setState(FIRST_LAUNCH_PERMISSIONS);
  dependencies.permissionSource.promptAnswer = 'denied';
  const app = await renderApp({ dependencies, isOnboarded: false });
  await pressControl('Allow location');
  await pressControl('Continue');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Golf');
  await pressControl('Go to dashboard');
  return app;
}

describe('a fresh installation with location denied', () => {
  it('shows the blocking card in place of the gauge', async () => {
    await finishOnboardingWithLocationDenied();

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Speed:/)).not.toBeOnTheScreen();
  });

  it('opens the app settings from the card', async () => {
    const { dependencies } = await finishOnboardingWithLocationDenied();
    await pressControl('Open settings');

    expect(dependencies.permissionSource.openedSettings).toEqual(['app']);
  });

  it('starts no trip', async () => {
    const { services } = await finishOnboardingWithLocationDenied();
    await pressControl('Start trip');

    expect(services.liveStore.getState().trip).toBeNull();
  });

  it('shows the speed after the user returns with location granted', async () => {
    const { dependencies, driveAtSpeed } = await finishOnboardingWithLocationDenied();
    await runInApp(() => dependencies.appVisibility.setVisible(false));
    dependencies.permissionSource.store.setState({ location: 'granted' });
    await runInApp(() => dependencies.appVisibility.setVisible(true));
    await driveAtSpeed(50, 3);

    expect(screen.getByLabelText('Speed: 50 km/h')).toBeOnTheScreen();
  });
});

it.each([
  { change: { isLocationPrecise: false }, title: 'Precise location is off', settings: 'app' },
  { change: { isLocationEnabled: false }, title: 'Location is switched off', settings: 'location' },
])(
  '"$title" appears while the app is open and leads to the $settings settings',
  async ({ change, title, settings }) => {
    const { advanceTime, dependencies } = await renderApp();
    dependencies.permissionSource.store.setState(change);
    await advanceTime(3000);
    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(dependencies.permissionSource.openedSettings).toEqual([settings]);
  },
);
