import { act, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderApp } from '../../../test/helpers/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

const SAMPLE_INTERVAL_MS = 50;
const SAMPLE_DURATION_MS = 3000;

/** Returns the times at which the overlay lights up, calling `onSample` before each sample. */
async function recordFlashTimes(onSample: (timeMs: number) => unknown) {
  const flashTimesMs: number[] = [];
  let wasLit = false;
  for (let timeMs = 0; timeMs < SAMPLE_DURATION_MS; timeMs += SAMPLE_INTERVAL_MS) {
    await act(async () => void (await onSample(timeMs)));
    const isLit = screen.queryByRole('alert', { name: 'Over the limit' }) !== null;
    if (isLit && !wasLit) flashTimesMs.push(timeMs);
    wasLit = isLit;
    await act(() => jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS));
  }
  return flashTimesMs;
}

async function renderFlashLimiter() {
  const { services } = await renderApp({ prepare: ({ limiter }) => limiter.updateConfig({ alertType: 'flash' }) });
  return services.limiter;
}

it('flashes three times for one alert', async () => {
  const limiter = await renderFlashLimiter();

  expect(await recordFlashTimes((timeMs) => timeMs === 0 && limiter.testAlert())).toEqual([0, 600, 1200]);
  expect(screen.queryByRole('alert', { name: 'Over the limit' })).toBeNull();
});

it('stays under three flashes per second however often it is requested', async () => {
  const limiter = await renderFlashLimiter();

  expect(await recordFlashTimes(limiter.testAlert)).toEqual([0, 600, 1200, 1800, 2400]);
});

it('lights up only once with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const limiter = await renderFlashLimiter();

  expect(await recordFlashTimes((timeMs) => timeMs === 0 && limiter.testAlert())).toEqual([0]);
});
