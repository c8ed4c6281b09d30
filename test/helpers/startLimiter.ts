import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import type { LimiterChanges } from '../../src/services/limiter/limiterService';

import { createDriver } from './driver';
import { startTestServices } from './startTestServices';

/** Starts the services with the limiter on, by default at 50 km/h with a sound. */
export async function startLimiter(changes: LimiterChanges = {}, dependencies = createNodeDependencies()) {
  const { services, advanceTime } = await startTestServices(dependencies);
  await services.limiter.updateConfig({ enabled: true, thresholdKmh: 50, ...changes });
  return {
    ...createDriver(dependencies),
    services,
    dependencies,
    advanceTime,
    alerts: dependencies.limiter.alertPlayer.alerts,
    notifications: dependencies.notifier.notifications,
    isOverLimit: () => services.liveStore.getState().overLimit,
  };
}
