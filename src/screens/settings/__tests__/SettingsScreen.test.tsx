import { screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { version } from '../../../../package.json';
import { pressControl, renderApp } from '../../../../test/helpers/renderApp';
import type { PermissionState } from '../../../services/permissions/permissionSource';
import { THEMES } from '../../../theme/themes';

async function openSettings(permissions: Partial<PermissionState> = {}) {
  const dependencies = createNodeDependencies();
  dependencies.permissionSource.store.setState(permissions);
  const app = await renderApp({ dependencies });
  await pressControl('Settings', 'tab');
  return { ...app, permissionSource: dependencies.permissionSource };
}

it.each([
  ['knots', 'radio', { unit: 'kn' }],
  ['°F', 'radio', { temperatureUnit: 'fahrenheit' }],
  ['mpg UK', 'radio', { consumptionUnit: 'mpgUk' }],
  [/^Start trips automatically.*uses battery/, 'switch', { autoStart: true }],
  [/^Show RPM/, 'switch', { showsHudRpm: false }],
])('saves the choice of %s', async (name, role, expectedSettings) => {
  const { dependencies } = await openSettings();
  await pressControl(name, role);

  const storedSettings = JSON.parse((await dependencies.settingsStorage.getItem('waymeter.settings'))!);
  expect(storedSettings.state).toMatchObject(expectedSettings);
});

it('restyles the screen when a theme is chosen', async () => {
  await openSettings();
  await pressControl('Light', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.light.colors.text });
});

it('drops less accurate fixes after the accuracy filter is tightened', async () => {
  const { driveAtSpeed, services } = await openSettings();
  await pressControl(/^Accuracy filter/);
  await pressControl(/^10 m/, 'radio');
  await driveAtSpeed(60, 5, { overrides: { accuracyM: 15 } });

  expect(screen.getByText('Ignore positions worse than 10 m')).toBeOnTheScreen();
  expect(services.liveStore.getState()).toMatchObject({ gpsFix: 'weak', speedKmh: null });
});

it('warns that auto-start needs the open app without background location', async () => {
  await openSettings({ backgroundLocation: 'denied' });
  await pressControl(/^Start trips automatically/, 'switch');

  expect(screen.getByText('Only while the app is open')).toBeOnTheScreen();
});

it('shows the version under About', async () => {
  await openSettings();
  await pressControl('About Waymeter');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe('permissions', () => {
  it.each([
    [{ location: 'denied' }, /^Location, Blocked/, 'app'],
    [{ isLocationPrecise: false }, /^Location, Approximate/, 'app'],
    [{ isLocationEnabled: false }, /^Location, Switched off/, 'location'],
    [{ notifications: 'denied' }, /^Notifications/, 'app'],
  ] as const)('opens the system settings for %j', async (permissions, rowName, expectedSettings) => {
    const { permissionSource } = await openSettings(permissions);
    await pressControl(rowName);

    expect(permissionSource.openedSettings).toEqual([expectedSettings]);
  });

  it.each([
    ['location', /^Location, Needed/],
    ['notifications', /^Notifications, Needed/],
  ] as const)('prompts for %s and updates the row', async (name, rowName) => {
    const { permissionSource } = await openSettings({ [name]: 'requestable' });
    await pressControl(rowName);

    expect(permissionSource.store.getState()[name]).toBe('granted');
    expect(screen.queryByRole('button', { name: rowName })).toBeNull();
  });

  it('explains background location before the system prompt', async () => {
    const { permissionSource } = await openSettings({ backgroundLocation: 'requestable' });
    await pressControl(/^Location in the background/);
    expect(permissionSource.store.getState().backgroundLocation).toBe('requestable');

    await pressControl('Allow in background');
    expect(permissionSource.store.getState().backgroundLocation).toBe('granted');
  });
});

it('says so when a setting cannot be saved', async () => {
  const dependencies = createNodeDependencies();
  dependencies.reportError = jest.fn();
  await renderApp({ dependencies });
  await pressControl('Settings', 'tab');
  dependencies.settingsStorage.setItem = () => Promise.reject(new Error('The disk is full.'));
  await pressControl('knots', 'radio');

  expect(screen.getByText(/This setting couldn’t be saved/)).toBeOnTheScreen();
});
