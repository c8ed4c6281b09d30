import * as fc from 'fast-check';

import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import { THEME_NAMES } from '../../../constants/themes';
import { CONSUMPTION_UNITS, SPEED_UNITS, TEMPERATURE_UNITS } from '../../../constants/units';
import { saveAdapter } from '../../../database/adapterRepository';
import { ADAPTER_TRANSPORTS, ALERT_TYPES, FUEL_TYPES, TRIP_PURPOSES, VEHICLE_TYPES } from '../../../database/entities';
import { saveLimiterConfig } from '../../../database/limiterRepository';
import { saveVehicle } from '../../../database/vehicleRepository';

import { createBackup, readAllData, restoreBackup, startEmptyPhone } from './exportHelpers';

const createRecord: typeof fc.record = (model) => fc.record(model, { noNullPrototype: true });

const DIFFICULT_TEXT = [
  'é',
  'ñ',
  '🚗',
  '👩‍👩‍👧',
  '"',
  "'",
  '\\',
  '\n',
  '\r\n',
  '\u2028',
  '\uFEFF',
  "'); DROP TABLE trips;",
];
const text = fc
  .tuple(fc.string({ unit: 'grapheme', maxLength: 8 }), fc.shuffledSubarray(DIFFICULT_TEXT, { minLength: 6 }))
  .map(([prefix, parts]) => prefix + parts.join(''));
const amount = fc.double({ min: 0, max: 1e7, noNaN: true });
const reading = fc.option(fc.double({ min: -500, max: 9000, noNaN: true }).filter((value) => !Object.is(value, -0)));
const timeMs = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const coordinate = {
  lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
  lon: fc.integer({ min: -18e8, max: 18e8 }).map((value) => value / 1e7),
};

const vehicle = createRecord({
  name: text,
  type: fc.constantFrom(...VEHICLE_TYPES),
  showsEnginePanel: fc.boolean(),
  fuelType: fc.option(fc.constantFrom(...FUEL_TYPES)),
  engineDisplacementL: fc.option(amount),
  odometerReadingM: amount,
  odometerReadAtMs: timeMs,
  createdAtMs: timeMs,
  limiterConfig: fc.option(
    createRecord({
      enabled: fc.boolean(),
      thresholdKmh: amount,
      alertType: fc.constantFrom(...ALERT_TYPES),
      hysteresisKmh: amount,
    }),
  ),
  adapter: fc.option(
    createRecord({
      transport: fc.constantFrom(...ADAPTER_TRANSPORTS),
      btAddress: text,
      host: text,
      port: fc.integer({ min: 1, max: 65_535 }),
      label: text,
      supportedPids: fc.subarray(['04', '05', '0C']),
      lastConnectedAtMs: fc.option(timeMs),
    }),
  ),
});

const point = createRecord({
  ...coordinate,
  segmentIndex: fc.nat(3),
  timeMs,
  altM: reading,
  speedKmh: amount,
  accuracyM: reading,
  distanceM: amount,
  rpm: reading,
  loadPct: reading,
  coolantC: reading,
  oilC: reading,
  fuelLevelPct: reading,
  consumptionLph: reading,
  consumptionL100: reading,
});

const trip = createRecord({
  vehicleIndex: fc.nat(3),
  points: fc.array(point),
  details: createRecord({
    title: text,
    note: text,
    purpose: fc.option(fc.constantFrom(...TRIP_PURPOSES)),
    startedAtMs: timeMs,
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    isAutoStarted: fc.boolean(),
    distanceM: amount,
    movingTimeS: fc.nat(99_999),
    durationS: fc.nat(99_999),
    maxSpeedKmh: amount,
    avgSpeedKmh: amount,
    hadObd: fc.boolean(),
    fuelUsedL: fc.option(amount),
    fuelDistanceM: amount,
    routePreview: fc.array(createRecord({ lat: coordinate.lat, lon: coordinate.lon })),
  }),
});

const settings = createRecord({
  unit: fc.constantFrom(...SPEED_UNITS),
  temperatureUnit: fc.constantFrom(...TEMPERATURE_UNITS),
  consumptionUnit: fc.constantFrom(...CONSUMPTION_UNITS),
  theme: fc.constantFrom(...THEME_NAMES),
  autoStart: fc.boolean(),
  minAccuracyM: fc.integer({ min: 5, max: 100 }),
  isHudMirrored: fc.boolean(),
  showsHudRpm: fc.boolean(),
});

test('a backup restored into an empty app gives equal data', async () => {
  const vehicleList = fc.array(vehicle, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(vehicleList, fc.array(trip), settings, async (vehicles, trips, values) => {
    const oldPhone = await startEmptyPhone();
    const { database, settingsStore } = oldPhone.services;
    const vehicleIds = vehicles.map((_, index) => `vehicle-${index}`);
    await database.write(async (transaction) => {
      for (const [index, { limiterConfig, adapter, ...fields }] of vehicles.entries()) {
        const vehicleId = vehicleIds[index];
        await saveVehicle(transaction, { ...fields, id: vehicleId });
        if (limiterConfig) await saveLimiterConfig(transaction, { ...limiterConfig, vehicleId });
        if (adapter) await saveAdapter(transaction, { ...adapter, id: `adapter-${index}`, vehicleId });
      }
    });
    for (const { vehicleIndex, points, details } of trips) {
      const indexedPoints = points.map((fields, pointIndex) => ({ ...fields, pointIndex }));
      const vehicleId = vehicleIds[vehicleIndex] ?? null;
      await insertFinishedTrip(oldPhone.services, { ...details, vehicleId }, indexedPoints);
    }
    settingsStore.setState({ ...values, activeVehicleId: vehicleIds.at(-1) });
    const newPhone = await startEmptyPhone();

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect(await readAllData(newPhone)).toEqual(await readAllData(oldPhone));
  });
  await fc.assert(property, { seed: 6, numRuns: 30 });
});
