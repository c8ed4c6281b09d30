import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { startLimiter } from '../../../../test/helpers/startLimiter';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { saveLimiterConfig } from '../../../database/limiterRepository';
import { getDisplayedSpeed } from '../../../utils/units';

it('starts switched off, at 100 km/h with a sound', async () => {
  const { services, advanceTime } = await startTestServices();
  await advanceTime(0);
  expect(services.liveStore.getState().limiterConfig).toMatchObject({
    enabled: false,
    thresholdKmh: 100,
    alertType: 'sound',
    hysteresisKmh: 3,
  });
});

it('chooses the default limit by vehicle type and unit', async () => {
  const { services, advanceTime } = await startTestServices();
  services.vehicles.activateVehicle(await services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, type: 'boat' }));
  services.settingsStore.setState({ unit: 'kn' });
  await advanceTime(0);
  expect(getDisplayedSpeed(services.liveStore.getState().limiterConfig!.thresholdKmh, 'kn')).toBe(10);
});

it('keeps a separate configuration for each vehicle', async () => {
  const { services, advanceTime } = await startLimiter({ thresholdKmh: 80, alertType: 'flash' });
  const firstConfig = services.liveStore.getState().limiterConfig!;

  services.vehicles.activateVehicle(await services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' }));
  await advanceTime(0);
  expect(services.liveStore.getState().limiterConfig).toMatchObject({ enabled: false, alertType: 'sound' });

  await services.limiter.updateConfig({ thresholdKmh: 30 });
  services.vehicles.activateVehicle(firstConfig.vehicleId);
  await advanceTime(0);
  expect(services.liveStore.getState().limiterConfig).toEqual(firstConfig);
});

it('applies both of two overlapping updates', async () => {
  const { services } = await startLimiter();
  await Promise.all([
    services.limiter.updateConfig({ thresholdKmh: 70 }),
    services.limiter.updateConfig({ alertType: 'vibration' }),
  ]);
  expect(services.liveStore.getState().limiterConfig).toMatchObject({ thresholdKmh: 70, alertType: 'vibration' });
});

it('loads a configuration that a restore has written', async () => {
  const { services, advanceTime } = await startLimiter();
  const restoredConfig = { ...services.liveStore.getState().limiterConfig!, thresholdKmh: 110 };
  await services.database.write((transaction) => saveLimiterConfig(transaction, restoredConfig));
  services.dataChanges.emit('vehicles');
  await advanceTime(0);
  expect(services.liveStore.getState().limiterConfig).toEqual(restoredConfig);
});

it('does not start the cooldown for a test alert', async () => {
  const { services, driveAtSpeed, alerts } = await startLimiter();
  await services.limiter.testAlert();
  await driveAtSpeed(55, 3);
  expect(alerts).toEqual(['sound', 'sound']);
});
