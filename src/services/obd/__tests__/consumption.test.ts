import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { createDriver } from '../../../../test/helpers/driver';
import { PETROL_CAR_PIDS } from '../../../../test/helpers/scriptedAdapter';

import { startLiveSession, startSession } from './startSession';

/** 5 g/s of air, which is 1.655 L/h of petrol. */
const MAF_PIDS = { '0C': '1AF8', '10': '01F4' };
/** 1726 rpm, 40 kPa and 25 °C. In 1.6 L that is 9.144 g/s of air, or 3.026 L/h of petrol. */
const MAP_PIDS = { '04': '33', '05': '7B', '0B': '28', '0C': '1AF8', '0F': '41', '2F': '99', '5C': '88' };
const PETROL_ENGINE = { fuelType: 'petrol', engineDisplacementL: 1.6 } as const;

test('the reported fuel rate is preferred to air flow', async () => {
  const { getPublishedValues } = await startLiveSession({ pids: { ...MAF_PIDS, '5E': '0096' } });
  expect(getPublishedValues().consumptionLph).toEqual([7.5]);
});

test('a car with MAF only gets its consumption from the air flow', async () => {
  const { getPublishedValues } = await startLiveSession({ pids: MAF_PIDS });
  expect(getPublishedValues().consumptionLph).toEqual([expect.closeTo(1.655, 3)]);
});

test('air flow replaces a fuel rate that is listed but never answered', async () => {
  const { obd } = await startLiveSession({ pids: { ...MAF_PIDS, '05': '7B', '5E': null } });
  expect(obd.getEngineSample().consumptionLph).toBeCloseTo(1.655, 3);
});

describe('a car with neither MAF nor fuel rate', () => {
  test.each(['supported', 'rejected'] as const)(
    'gets an estimate from manifold pressure, with multi-PID %s',
    async (multiPid) => {
      const { getPublishedValues, getState } = await startLiveSession({
        pids: MAP_PIDS,
        vehicle: PETROL_ENGINE,
        multiPid,
      });

      expect(getPublishedValues().consumptionLph).toEqual([expect.closeTo(3.026, 3)]);
      expect(getState()).toMatchObject({ fuelSource: 'estimate', readings: { oilC: 96, fuelLevelPct: 60 } });
    },
  );

  test.each([{ engineDisplacementL: null }, { fuelType: null }])(
    'has no consumption with %j',
    async (missingDetail) => {
      const { getState } = await startLiveSession({ pids: MAP_PIDS, vehicle: { ...PETROL_ENGINE, ...missingDetail } });
      expect(getState()).toMatchObject({
        fuelSource: 'needsVehicleDetails',
        readings: { rpm: 1726, consumptionLph: null },
      });
    },
  );

  test('gets the estimate as soon as the details are entered', async () => {
    const { advanceTime, obd, services } = await startLiveSession({ pids: MAP_PIDS });
    await services.vehicles.updateVehicle(services.liveStore.getState().activeVehicle!, {
      ...DEFAULT_VEHICLE,
      ...PETROL_ENGINE,
    });
    await advanceTime(1000);

    expect(obd.getEngineSample().consumptionLph).toBeCloseTo(3.026, 3);
  });
});

describe('a diesel', () => {
  test.each([
    ['PID 51', { pids: { ...MAF_PIDS, '51': '04' } }],
    ['PID 51, against the vehicle’s setting', { pids: { ...MAF_PIDS, '51': '04' }, vehicle: PETROL_ENGINE }],
    ['the compression ignition bit', { pids: { ...MAF_PIDS, '01': '000E8000' } }],
    ['the vehicle’s setting', { pids: MAF_PIDS, vehicle: { fuelType: 'diesel' as const } }],
  ])('known by %s never gets a consumption from air flow', async (_title, options) => {
    const { getPublishedValues, getState } = await startLiveSession(options);

    expect(getPublishedValues()).toEqual({ rpm: [1726] });
    expect(getState().fuelSource).toBe('diesel');
  });

  test('is recognized although its first fuel type reply is missed', async () => {
    const { adapter, advanceTime, getPublishedValues } = await startSession({ pids: { ...MAF_PIDS, '51': '04' } });
    adapter.replyOnce(/^0151$/, 'NO DATA\r\r>');
    await advanceTime(5000);

    expect(getPublishedValues()).toEqual({ rpm: [1726] });
  });

  test('is recognized although the ECU is silent for a second while the engine cranks', async () => {
    const pids = { ...MAF_PIDS, '51': '04' };
    const { adapter, advanceTime, getPublishedValues } = await startSession({ pids });
    while (!adapter.commands.includes('ATDPN')) await advanceTime(10);
    adapter.pids = null;
    await advanceTime(1000);
    adapter.pids = pids;
    await advanceTime(5000);

    expect(getPublishedValues()).toEqual({ rpm: [1726] });
  });

  test('shows its reported fuel rate', async () => {
    const { obd } = await startLiveSession({ pids: { ...PETROL_CAR_PIDS, '51': '04' } });
    expect(obd.getEngineSample().consumptionLph).toBe(7.5);
  });
});

test('an LPG car gets no consumption from air flow', async () => {
  const { getState } = await startLiveSession({ pids: { ...MAF_PIDS, '51': '05' } });
  expect(getState()).toMatchObject({ fuelSource: 'otherFuel', readings: { consumptionLph: null } });
});

test.each([
  [60, 12.5],
  [4, null],
])('at a GPS speed of %d km/h, 7.5 L/h is %s L/100 km', async (speedKmh, expectedL100) => {
  const { dependencies, obd } = await startLiveSession();
  await createDriver(dependencies).driveAtSpeed(speedKmh, 5);

  expect(obd.getEngineSample().consumptionL100).toEqual(expectedL100 && expect.closeTo(expectedL100, 3));
});

test('a trip’s fuel includes idling, and excludes the time without data', async () => {
  const { adapter, dependencies, services } = await startLiveSession();
  const driver = createDriver(dependencies);
  await services.recording.startTrip();
  await driver.parkVehicle(60);
  await driver.driveAtSpeed(40, 180);
  adapter.pids = null;
  await driver.driveAtSpeed(40, 180);

  const { hadObd, fuelUsedL, fuelDistanceM } = services.liveStore.getState().trip!;
  expect(hadObd).toBe(true);
  expect(fuelUsedL).toBeCloseTo(0.5, 1);
  expect(fuelDistanceM).toBeCloseTo(2000, -2);
});
