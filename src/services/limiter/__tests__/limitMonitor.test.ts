import * as fc from 'fast-check';

import { startLimiter } from '../../../../test/helpers/startLimiter';
import { convertSpeedToKmh } from '../../../utils/units';

describe('displayed precision', () => {
  it.each([
    ['kmh', 60, 60.4, 60.6],
    ['mph', 65, 65.4, 65.6],
    ['kn', 5, 5.04, 5.06],
  ] as const)('in %s, a limit of %d is exceeded only when the gauge shows more', async (unit, limit, equal, above) => {
    const { services, drive, alerts } = await startLimiter({ thresholdKmh: convertSpeedToKmh(limit, unit) });
    services.settingsStore.setState({ unit });

    await drive(convertSpeedToKmh(equal, unit), 5);
    expect(alerts).toHaveLength(0);
    await drive(convertSpeedToKmh(above, unit), 1);
    expect(alerts).toHaveLength(1);
  });
});

describe('overLimit', () => {
  it('stays true down to the threshold minus the hysteresis', async () => {
    const { drive, isOverLimit } = await startLimiter();
    await drive(55, 3);
    await drive(47, 3);
    expect(isOverLimit()).toBe(true);
  });

  it('clears below the threshold minus the hysteresis', async () => {
    const { drive, isOverLimit } = await startLimiter();
    await drive(55, 3);
    await drive(46, 1);
    expect(isOverLimit()).toBe(false);
  });

  it('clears at a standstill when the threshold is below the hysteresis', async () => {
    const { drive, park, isOverLimit } = await startLimiter({ thresholdKmh: 2 });
    await drive(10, 3);
    expect(isOverLimit()).toBe(true);
    await park(3);
    expect(isOverLimit()).toBe(false);
  });

  it('is false while the speed is unknown', async () => {
    const { drive, driveWithoutSignal, isOverLimit } = await startLimiter();
    await drive(55, 3);
    await driveWithoutSignal(55, 6);
    expect(isOverLimit()).toBe(false);
  });

  it('clears when the limit is raised to the current speed', async () => {
    const { services, drive, isOverLimit } = await startLimiter();
    await drive(55, 3);
    await services.limiter.updateConfig({ thresholdKmh: 55 });
    expect(isOverLimit()).toBe(false);
  });

  it('clears when the limiter is switched off', async () => {
    const { services, drive, isOverLimit } = await startLimiter();
    await drive(55, 3);
    await services.limiter.updateConfig({ enabled: false });
    expect(isOverLimit()).toBe(false);
  });
});

describe('alerts', () => {
  it('do not fire while the limiter is off', async () => {
    const { drive, alerts } = await startLimiter({ enabled: false });
    await drive(90, 5);
    expect(alerts).toEqual([]);
  });

  it('fire when the limiter is switched on above the limit', async () => {
    const { services, drive, alerts } = await startLimiter({ enabled: false });
    await drive(90, 5);
    await services.limiter.updateConfig({ enabled: true });
    expect(alerts).toHaveLength(1);
  });

  it('fire once for a steady speed above the limit', async () => {
    const { drive, alerts } = await startLimiter();
    await drive(55, 60);
    expect(alerts).toHaveLength(1);
  });

  it('fire once for a speed that oscillates between 49 and 52', async () => {
    const { drive, alerts } = await startLimiter();
    for (let cycleIndex = 0; cycleIndex < 5; cycleIndex++) {
      await drive(49, 8);
      await drive(52, 8);
    }
    expect(alerts).toHaveLength(1);
  });

  it('fire again after the speed was at the threshold and then exceeds it by more than the hysteresis', async () => {
    const { drive, alerts } = await startLimiter();
    await drive(55, 12);
    await drive(50, 1);
    await drive(53, 3);
    expect(alerts).toHaveLength(1);
    await drive(54, 1);
    expect(alerts).toHaveLength(2);
  });

  it('fire on each new entry into overLimit', async () => {
    const { drive, alerts } = await startLimiter();
    await drive(51, 12);
    await drive(40, 2);
    await drive(51, 1);
    expect(alerts).toHaveLength(2);
  });

  it('do not fire for a speed spike', async () => {
    const { drive, alerts } = await startLimiter();
    await drive(40, 5);
    await drive(40, 1, { overrides: { speedMps: 60 } });
    await drive(40, 5);
    expect(alerts).toEqual([]);
  });

  it.each([
    [20, 1],
    [120, 2],
  ])('after %d s without a signal at the same speed, total %d', async (gapS, expectedCount) => {
    const { drive, driveWithoutSignal, alerts } = await startLimiter();
    await drive(55, 5);
    await driveWithoutSignal(55, gapS);
    await drive(55, 5);
    expect(alerts).toHaveLength(expectedCount);
  });
});

describe('cooldown', () => {
  /** Leaves an alert suppressed, 2 s after the first one. */
  async function suppressAlert() {
    const limiter = await startLimiter();
    await limiter.drive(40, 3);
    await limiter.drive(55, 1);
    await limiter.drive(40, 1);
    await limiter.drive(55, 1);
    return limiter;
  }

  it('delays a suppressed alert until 10 s after the previous one', async () => {
    const { drive, alerts } = await suppressAlert();
    await drive(55, 7);
    expect(alerts).toHaveLength(1);
    await drive(55, 1);
    expect(alerts).toHaveLength(2);
  });

  it('drops a suppressed alert when the speed no longer exceeds the threshold', async () => {
    const { drive, alerts } = await suppressAlert();
    await drive(50, 20);
    expect(alerts).toHaveLength(1);
  });

  it('ends on location events alone while timers are frozen', async () => {
    const { dependencies, drive, alerts } = await suppressAlert();
    dependencies.timeSource.setTimersFrozen(true);
    await drive(55, 12, { batchSize: 3 });
    expect(alerts).toHaveLength(2);
  });

  it('is not affected by a change of the phone clock', async () => {
    const { dependencies, drive, alerts } = await suppressAlert();
    dependencies.timeSource.setTimeMs(dependencies.timeSource.getTimeMs() + 3_600_000);
    await drive(56, 2);
    expect(alerts).toHaveLength(1);
  });

  it('keeps any two alerts 10 s apart, each above the threshold', async () => {
    const speedSequences = fc.array(fc.integer({ min: 40, max: 60 }), { minLength: 30, maxLength: 80 });
    await fc.assert(
      fc.asyncProperty(speedSequences, async (speedsKmh) => {
        const { services, dependencies, drive } = await startLimiter({ alertType: 'flash' });
        let lastAlertAtMs = -Infinity;
        const observations: { intervalMs: number; speedKmh: number | null }[] = [];
        services.limiter.subscribeToFlashes(() => {
          const nowMs = dependencies.timeSource.getMonotonicTimeMs();
          observations.push({ intervalMs: nowMs - lastAlertAtMs, speedKmh: services.liveStore.getState().speedKmh });
          lastAlertAtMs = nowMs;
        });

        await drive(55, 2);
        for (const speedKmh of speedsKmh) await drive(speedKmh, 1);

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
