import * as fc from 'fast-check';

import { startLimiter } from '../../../../test/helpers/startLimiter';
import { convertSpeedToKmh } from '../../../utils/units';

describe('displayed precision', () => {
  it.each([
    ['kmh', 60, 60.4, 60.6],
    ['mph', 65, 65.4, 65.6],
    ['kn', 5, 5.04, 5.06],
  ] as const)('in %s, a limit of %d is exceeded only when the gauge shows more', async (unit, limit, equal, above) => {
    const { services, driveAtSpeed, alerts } = await startLimiter({ thresholdKmh: convertSpeedToKmh(limit, unit) });
    services.settingsStore.setState({ unit });

    await driveAtSpeed(convertSpeedToKmh(equal, unit), 5);
    expect(alerts).toHaveLength(0);
    await driveAtSpeed(convertSpeedToKmh(above, unit), 1);
    expect(alerts).toHaveLength(1);
  });
});

describe('overLimit', () => {
  it('stays true down to the threshold minus the hysteresis', async () => {
    const { driveAtSpeed, isOverLimit } = await startLimiter();
    await driveAtSpeed(55, 3);
    await driveAtSpeed(47, 3);
    expect(isOverLimit()).toBe(true);
  });

  it('clears below the threshold minus the hysteresis', async () => {
    const { driveAtSpeed, isOverLimit } = await startLimiter();
    await driveAtSpeed(55, 3);
    await driveAtSpeed(46, 1);
    expect(isOverLimit()).toBe(false);
  });

  it('clears at a standstill when the threshold is below the hysteresis', async () => {
    const { driveAtSpeed, parkVehicle, isOverLimit } = await startLimiter({ thresholdKmh: 2 });
    await driveAtSpeed(10, 3);
    expect(isOverLimit()).toBe(true);
    await parkVehicle(3);
    expect(isOverLimit()).toBe(false);
  });

  it('is false while the speed is unknown', async () => {
    const { driveAtSpeed, driveWithoutSignal, isOverLimit } = await startLimiter();
    await driveAtSpeed(55, 3);
    await driveWithoutSignal(55, 6);
    expect(isOverLimit()).toBe(false);
  });

  it('clears when the limit is raised to the current speed', async () => {
    const { services, driveAtSpeed, isOverLimit } = await startLimiter();
    await driveAtSpeed(55, 3);
    await services.limiter.updateConfig({ thresholdKmh: 55 });
    expect(isOverLimit()).toBe(false);
  });

  it('clears when the limiter is switched off', async () => {
    const { services, driveAtSpeed, isOverLimit } = await startLimiter();
    await driveAtSpeed(55, 3);
    await services.limiter.updateConfig({ enabled: false });
    expect(isOverLimit()).toBe(false);
  });
});

describe('alerts', () => {
  it('do not fire while the limiter is off', async () => {
    const { driveAtSpeed, alerts } = await startLimiter({ enabled: false });
    await driveAtSpeed(90, 5);
    expect(alerts).toEqual([]);
  });

  it('fire when the limiter is switched on above the limit', async () => {
    const { services, driveAtSpeed, alerts } = await startLimiter({ enabled: false });
    await driveAtSpeed(90, 5);
    await services.limiter.updateConfig({ enabled: true });
    expect(alerts).toHaveLength(1);
  });

  it('fire once for a steady speed above the limit', async () => {
    const { driveAtSpeed, alerts } = await startLimiter();
    await driveAtSpeed(55, 60);
    expect(alerts).toHaveLength(1);
  });

  it('fire once for a speed that oscillates between 49 and 52', async () => {
    const { driveAtSpeed, alerts } = await startLimiter();
    for (let cycleIndex = 0; cycleIndex < 5; cycleIndex++) {
      await driveAtSpeed(49, 8);
      await driveAtSpeed(52, 8);
    }
    expect(alerts).toHaveLength(1);
  });

  it('fire again after the speed was at the threshold and then exceeds it by more than the hysteresis', async () => {
    const { driveAtSpeed, alerts } = await startLimiter();
    await driveAtSpeed(55, 12);
    await driveAtSpeed(50, 1);
    await driveAtSpeed(53, 3);
    expect(alerts).toHaveLength(1);
    await driveAtSpeed(54, 1);
    expect(alerts).toHaveLength(2);
  });

  it('fire on each new entry into overLimit', async () => {
    const { driveAtSpeed, alerts } = await startLimiter();
    await driveAtSpeed(51, 12);
    await driveAtSpeed(40, 2);
    await driveAtSpeed(51, 1);
    expect(alerts).toHaveLength(2);
  });

  it('do not fire for a speed spike', async () => {
    const { driveAtSpeed, alerts } = await startLimiter();
    await driveAtSpeed(40, 5);
    await driveAtSpeed(40, 1, { overrides: { speedMps: 60 } });
    await driveAtSpeed(40, 5);
    expect(alerts).toEqual([]);
  });

  it.each([
    [20, 1],
    [120, 2],
  ])('after %d s without a signal at the same speed, total %d', async (gapS, expectedCount) => {
    const { driveAtSpeed, driveWithoutSignal, alerts } = await startLimiter();
    await driveAtSpeed(55, 5);
    await driveWithoutSignal(55, gapS);
    await driveAtSpeed(55, 5);
    expect(alerts).toHaveLength(expectedCount);
  });
});

describe('cooldown', () => {
  /** Leaves an alert suppressed, 2 s after the first one. */
  async function suppressAlert() {
    const limiter = await startLimiter();
    await limiter.driveAtSpeed(40, 3);
    await limiter.driveAtSpeed(55, 1);
    await limiter.driveAtSpeed(40, 1);
    await limiter.driveAtSpeed(55, 1);
    return limiter;
  }

  it('delays a suppressed alert until 10 s after the previous one', async () => {
    const { driveAtSpeed, alerts } = await suppressAlert();
    await driveAtSpeed(55, 7);
    expect(alerts).toHaveLength(1);
    await driveAtSpeed(55, 1);
    expect(alerts).toHaveLength(2);
  });

  it('drops a suppressed alert when the speed no longer exceeds the threshold', async () => {
    const { driveAtSpeed, alerts } = await suppressAlert();
    await driveAtSpeed(50, 20);
    expect(alerts).toHaveLength(1);
  });

  it('ends on location events alone while timers are frozen', async () => {
    const { dependencies, driveAtSpeed, alerts } = await suppressAlert();
    dependencies.timeSource.setTimersFrozen(true);
    await driveAtSpeed(55, 12, { batchSize: 3 });
    expect(alerts).toHaveLength(2);
  });

  it('is not affected by a change of the phone clock', async () => {
    const { dependencies, driveAtSpeed, alerts } = await suppressAlert();
    dependencies.timeSource.setTimeMs(dependencies.timeSource.getTimeMs() + 3_600_000);
    await driveAtSpeed(56, 2);
    expect(alerts).toHaveLength(1);
  });

  it('keeps any two alerts 10 s apart, each above the threshold', async () => {
    const speedSequences = fc.array(fc.integer({ min: 40, max: 60 }), { minLength: 30, maxLength: 80 });
    await fc.assert(
      fc.asyncProperty(speedSequences, async (speedsKmh) => {
        const { services, dependencies, driveAtSpeed } = await startLimiter({ alertType: 'flash' });
        let lastAlertAtMs = -Infinity;
        const observations: { intervalMs: number; speedKmh: number | null }[] = [];
        services.limiter.subscribeToFlashes(() => {
          const nowMs = dependencies.timeSource.getMonotonicTimeMs();
          observations.push({ intervalMs: nowMs - lastAlertAtMs, speedKmh: services.liveStore.getState().speedKmh });
          lastAlertAtMs = nowMs;
        });

        await driveAtSpeed(55, 2);
        for (const speedKmh of speedsKmh) await driveAtSpeed(speedKmh, 1);

        expect(observations.length).toBeGreaterThan(0);
        for (const { intervalMs, speedKmh } of observations) {
          expect(intervalMs).toBeGreaterThanOrEqual(10_000);
          expect(speedKmh).toBeGreaterThan(50.5);
        }
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
