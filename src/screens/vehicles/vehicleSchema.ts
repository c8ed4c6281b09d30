import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { SpeedUnit } from '../../constants/units';
import { FUEL_TYPES, MAX_VEHICLE_NAME_LENGTH, VEHICLE_TYPES, type VehicleType } from '../../database/entities';
import type { VehicleInput } from '../../services/vehicles/vehicleService';
import { parseDecimal } from '../../utils/parseDecimal';
import { convertDistanceToMeters } from '../../utils/units';

/** In the user's distance unit: the most that a seven-digit odometer shows. */
const MAX_ODOMETER_READING = 9_999_999;
const MIN_DISPLACEMENT_L = 0.05;
const MAX_DISPLACEMENT_L = 20;
const EXAMPLE_DISPLACEMENT_L = 1.6;

export interface VehicleIdentity {
  name: string;
  type: VehicleType;
}

export interface VehicleFormValues extends VehicleIdentity, Pick<VehicleInput, 'showsEnginePanel' | 'fuelType'> {
  displacement: string;
  odometerReading: string;
}

export function createVehicleIdentitySchema(translate: TFunction): z.ZodType<VehicleIdentity, VehicleIdentity> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, translate('vehicles.name.required'))
      .max(MAX_VEHICLE_NAME_LENGTH, translate('vehicles.name.tooLong', { maxLength: MAX_VEHICLE_NAME_LENGTH })),
    type: z.enum(VEHICLE_TYPES),
  });
}

export function createVehicleSchema(
  translate: TFunction,
  languageTag: string,
  unit: SpeedUnit,
): z.ZodType<VehicleInput, VehicleFormValues> {
  const formatNumber = (value: number): string => value.toLocaleString(languageTag);

  /** Blank text gives null. */
  function createOptionalNumber(min: number, max: number, message: string): z.ZodType<number | null, string> {
    return z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : (parseDecimal(text, languageTag) ?? NaN)))
      .pipe(z.number(message).min(min, message).max(max, message).nullable());
  }

  const displacementMessage = translate('vehicles.engine.displacementInvalid', {
    min: formatNumber(MIN_DISPLACEMENT_L),
    max: formatNumber(MAX_DISPLACEMENT_L),
    example: formatNumber(EXAMPLE_DISPLACEMENT_L),
  });
  const odometerMessage = translate('vehicles.odometer.invalid', { max: formatNumber(MAX_ODOMETER_READING) });
  const detailsSchema = z.object({
    showsEnginePanel: z.boolean(),
    fuelType: z.enum(FUEL_TYPES).nullable(),
    displacement: createOptionalNumber(MIN_DISPLACEMENT_L, MAX_DISPLACEMENT_L, displacementMessage),
    odometerReading: createOptionalNumber(0, MAX_ODOMETER_READING, odometerMessage),
  });

  return z
    .intersection(createVehicleIdentitySchema(translate), detailsSchema)
    .transform(({ displacement, odometerReading, ...fields }) => ({
      ...fields,
      engineDisplacementL: displacement,
      odometerReadingM: odometerReading === null ? null : convertDistanceToMeters(odometerReading, unit),
    }));
}
