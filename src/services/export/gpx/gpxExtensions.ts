import type { EngineSample } from '../../../database/entities';

export const WAYMETER_NAMESPACE = 'urn:waymeter:gpx:1';

/** Each is written as an element of `WAYMETER_NAMESPACE` under the field's name. */
export const ENGINE_FIELDS = [
  'rpm',
  'loadPct',
  'coolantC',
  'oilC',
  'fuelLevelPct',
  'consumptionLph',
  'consumptionL100',
] as const satisfies (keyof EngineSample)[];
