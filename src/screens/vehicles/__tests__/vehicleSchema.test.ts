import type { SpeedUnit } from '../../../constants/units';
import { createI18n } from '../../../i18n/createI18n';
import { createVehicleSchema, type VehicleFormValues } from '../vehicleSchema';

const { t } = createI18n();

function parseForm(values: Partial<VehicleFormValues>, languageTag = 'en-IE', unit: SpeedUnit = 'kmh') {
  const defaults = { name: 'Golf', type: 'car', showsEnginePanel: true, fuelType: null };
  const schema = createVehicleSchema(t, languageTag, unit);
  return schema.safeParse({ ...defaults, displacement: '', odometerReading: '', ...values });
}

it('trims the name and gives null for blank numbers', () => {
  expect(parseForm({ name: '  Golf ', displacement: ' ' }).data).toEqual({
    name: 'Golf',
    type: 'car',
    showsEnginePanel: true,
    fuelType: null,
    engineDisplacementL: null,
    odometerReadingM: null,
  });
});

it.each([
  ['48,213.6', 'en-IE'],
  ['48.213,6', 'de-DE'],
  [' 48 213,6 ', 'fr-FR'],
])('reads the odometer "%s" in %s', (odometerReading, languageTag) => {
  expect(parseForm({ odometerReading }, languageTag).data?.odometerReadingM).toBeCloseTo(48_213_600);
});

it('converts an odometer in miles to meters', () => {
  expect(parseForm({ odometerReading: '100' }, 'en-US', 'mph').data?.odometerReadingM).toBeCloseTo(160_934.4, 0);
});

it('keeps an odometer reading of zero', () => {
  expect(parseForm({ odometerReading: '0' }).data?.odometerReadingM).toBe(0);
});

it.each([
  [{ name: '   ' }, 'name', 'Enter a name for this vehicle.'],
  [{ name: 'x'.repeat(41) }, 'name', 'Use 40 characters or fewer.'],
  [{ odometerReading: '-5' }, 'odometerReading', 'Enter a number from 0 to 9,999,999.'],
  [{ odometerReading: '10000000' }, 'odometerReading', 'Enter a number from 0 to 9,999,999.'],
  [{ displacement: '1600' }, 'displacement', 'Enter litres from 0.05 to 20. For example, 1600 cc is 1.6.'],
])('rejects %j', (values, fieldName, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [fieldName], message }]);
});
