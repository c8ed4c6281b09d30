import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';

import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../dev/node/defaultVehicle';
import { createFakeMapProvider } from '../../dev/standins/fakeMapProvider';
import { App } from '../../src/App';
import { createServices, type Services } from '../../src/services/createServices';

import { createDriver, type DriveOptions } from './driver';

/** Longer than the navigator's, the dialogs' and the gauge's animations. */
const ANIMATION_DURATION_MS = 1000;

const startedServices: Services[] = [];

// The UI's own timers are faked, so that they fire only inside `act`. The services run on simulated time.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

afterEach(async () => {
  for (const services of startedServices.splice(0)) await act(services.dispose);
  jest.clearAllTimers();
});

/** Lets queries resolve and animations end. */
async function settleScreen() {
  // The first round mounts a screen; the second delivers the results of the queries that it started.
  for (let round = 0; round < 2; round++) await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

/** Runs `action` on the services or stand-ins, then lets the screen catch up. */
export async function runInApp(action: () => unknown) {
  await act(async () => void (await action()));
  await settleScreen();
}

/** Presses the control with this role and label. When a dialog repeats a label, the dialog's control is pressed. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await runInApp(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

interface RenderAppOptions {
  dependencies?: ReturnType<typeof createNodeDependencies>;
  map?: ReturnType<typeof createFakeMapProvider>;
  /** False leaves the database without a vehicle, so that the app opens on onboarding. */
  isOnboarded?: boolean;
  /** Runs on the started services before the first render, for example to insert trips. */
  prepare?: (services: Services) => unknown;
  wrapper?: ComponentType<PropsWithChildren>;
}

/** Renders the whole app on the real services and real SQLite. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { dependencies = createNodeDependencies(), map = createFakeMapProvider(), isOnboarded = true } = options;
  const services = createServices(dependencies);
  startedServices.push(services);
  await services.start();
  if (isOnboarded && !services.liveStore.getState().activeVehicle) await services.vehicles.addVehicle(DEFAULT_VEHICLE);
  await options.prepare?.(services);
  render(<App services={services} map={map} />, { wrapper: options.wrapper });
  await settleScreen();

  const driver = createDriver(dependencies);
  return {
    services,
    dependencies,
    driver,
    driveAtSpeed: (speedKmh: number, durationS: number, driveOptions?: DriveOptions) =>
      runInApp(() => driver.driveAtSpeed(speedKmh, durationS, driveOptions)),
    advanceTime: (durationMs: number) => runInApp(() => dependencies.timeSource.advanceTime(durationMs)),
  };
}
