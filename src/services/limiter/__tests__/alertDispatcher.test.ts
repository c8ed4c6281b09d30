import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { startLimiter } from '../../../../test/helpers/startLimiter';
import type { AlertType } from '../../../database/entities';

async function startHiddenLimiter(alertType: AlertType, dependencies = createNodeDependencies()) {
  const limiter = await startLimiter({ alertType }, dependencies);
  await limiter.driveAtSpeed(40, 3);
  dependencies.appVisibility.setVisible(false);
  await limiter.advanceTime(0);
  return limiter;
}

describe('while the app is visible', () => {
  it.each(['sound', 'vibration'] as const)('plays the %s and shows no notification', async (alertType) => {
    const { driveAtSpeed, alerts, notifications } = await startLimiter({ alertType });
    await driveAtSpeed(55, 3);
    expect({ alerts, notifications }).toEqual({ alerts: [alertType], notifications: [] });
  });

  it('requests a flash and plays nothing', async () => {
    const { services, driveAtSpeed, alerts } = await startLimiter({ alertType: 'flash' });
    const onFlash = jest.fn();
    services.limiter.subscribeToFlashes(onFlash);
    await driveAtSpeed(55, 3);
    expect(onFlash).toHaveBeenCalledTimes(1);
    expect(alerts).toEqual([]);
  });
});

describe('while the app is hidden', () => {
  it.each([
    ['sound', 'speedAlertSound'],
    ['vibration', 'speedAlertVibration'],
    ['flash', 'speedAlertVibration'],
  ] as const)('turns the %s into a %s notification', async (alertType, kind) => {
    const { driveAtSpeed, alerts, notifications } = await startHiddenLimiter(alertType);
    await driveAtSpeed(55, 3);
    expect(notifications).toEqual([
      { kind, title: 'Over your speed limit', body: '55 km/h, and your limit is 50 km/h.' },
    ]);
    expect(alerts).toEqual([]);
  });

  it('notifies once for a steady speed that arrives in batches with timers frozen', async () => {
    const { dependencies, driveAtSpeed, notifications } = await startHiddenLimiter('sound');
    dependencies.timeSource.setTimersFrozen(true);
    await driveAtSpeed(55, 120, { batchSize: 15 });
    expect(notifications).toHaveLength(1);
  });

  it('plays the sound itself where the system allows it', async () => {
    const { dependencies, driveAtSpeed, alerts, notifications } = await startHiddenLimiter('sound');
    dependencies.limiter.alertPlayer.canPlaySoundInBackground = true;
    await driveAtSpeed(55, 3);
    expect({ alerts, notifications }).toEqual({ alerts: ['sound'], notifications: [] });
  });

  it('notifies when background playback fails', async () => {
    const dependencies = { ...createNodeDependencies(), reportError: jest.fn() };
    const playbackError = new Error('The audio session could not be activated.');
    dependencies.limiter.alertPlayer.canPlaySoundInBackground = true;
    dependencies.limiter.alertPlayer.playSound = () => Promise.reject(playbackError);
    const { driveAtSpeed, notifications } = await startHiddenLimiter('sound', dependencies);
    await driveAtSpeed(55, 3);
    expect(notifications).toMatchObject([{ kind: 'speedAlertSound' }]);
    expect(dependencies.reportError).toHaveBeenCalledWith(playbackError);
  });

  it('attempts direct playback without the notification permission', async () => {
    const dependencies = createNodeDependencies();
    dependencies.permissionSource.store.setState({ notifications: 'denied' });
    const { driveAtSpeed, alerts } = await startHiddenLimiter('sound', dependencies);
    await driveAtSpeed(55, 3);
    expect(alerts).toEqual(['sound']);
  });
});
