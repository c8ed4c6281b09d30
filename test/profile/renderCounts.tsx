import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { createSimulatedAdapter } from '../../dev/simulation/vehicle/simulatedAdapter';
import { pressControl, renderApp, runInApp } from '../helpers/renderApp';

const FIX_COUNT = 10;
const FRAME_COUNT = 50;
const FRAME_DURATION_MS = 16;
const ADAPTER = { label: 'OBDII', address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:01' } };

/** Renders the whole app under a React Profiler, with a trip recording. */
async function renderProfiledTrip(dependencies = createNodeDependencies()) {
  const onRender = jest.fn();
  const app = await renderApp({
    dependencies,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  await app.driveAtSpeed(60, 3);
  await pressControl('Start trip');
  await app.driveAtSpeed(60, 3);

  async function countCommits(action: () => Promise<unknown>) {
    onRender.mockClear();
    await action();
    return onRender.mock.calls.length;
  }

  return { ...app, countCommits };
}

export async function countAnimationCommits() {
  const { countCommits, driver } = await renderProfiledTrip();
  await act(() => driver.driveAtSpeed(80, 1));
  const commitCount = await countCommits(async () => {
    for (let index = 0; index < FRAME_COUNT; index++) await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  });
  return { commitCount, frameCount: FRAME_COUNT };
}

export async function countHiddenScreenCommits() {
  const { countCommits, driveAtSpeed } = await renderProfiledTrip();
  async function driveWithChangingSpeed() {
    for (let index = 0; index < FIX_COUNT; index++) await driveAtSpeed(61 + index, 1);
  }
  const visibleCommitCount = await countCommits(driveWithChangingSpeed);
  for (const tab of ['Odometer', 'Settings', 'Trips']) await pressControl(tab, 'tab');
  return { visibleCommitCount, hiddenCommitCount: await countCommits(driveWithChangingSpeed) };
}

/** A render gives a host element a new props object, which tells the renders of one part from the app's commits. */
export async function countEngineReadingRenders() {
  const dependencies = createNodeDependencies();
  const { timeSource } = dependencies;
  // An accelerating engine, so that every reply changes the readings.
  dependencies.obd = createSimulatedAdapter(timeSource, () => timeSource.getMonotonicTimeMs() / 300).dependencies;
  const { advanceTime, countCommits, driveAtSpeed, services } = await renderProfiledTrip(dependencies);
  await runInApp(() => services.obd.connectAdapter(ADAPTER));
  await driveAtSpeed(60, 10);
  const getTripProps = () => [/^Speed:/, /^Odometer:/, /^Distance:/].map((label) => screen.getByLabelText(label).props);

  const previousProps = getTripProps();
  // Replies arrive every 250 ms; the next fix and the next second of the trip's duration are not yet due.
  const commitCount = await countCommits(async () => {
    for (let index = 0; index < 3; index++) await advanceTime(250);
  });
  const tripRenderCount = getTripProps().filter((props, index) => props !== previousProps[index]).length;
  return { commitCount, tripRenderCount };
}
