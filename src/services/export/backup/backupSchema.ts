import { z } from 'zod';

import { THEME_NAMES } from '../../../constants/themes';
import { CONSUMPTION_UNITS, SPEED_UNITS, TEMPERATURE_UNITS } from '../../../constants/units';
import {
  ADAPTER_TRANSPORTS,
  ALERT_TYPES,
  FUEL_TYPES,
  TRIP_PURPOSES,
  VEHICLE_TYPES,
  type Adapter,
  type LimiterConfig,
  type Trip,
  type TripPoint,
  type Vehicle,
} from '../../../database/entities';
import type { Settings } from '../../../store/settingsStore';

export const BACKUP_FORMAT = 'waymeter-backup';

/** Increase it with any change to the schemas below, and keep reading every earlier version. */
export const BACKUP_VERSION = 1;

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const timeSchema = z.number().min(Date.UTC(1000, 0)).max(Date.UTC(9999, 0));
const amountSchema = z.number().nonnegative();
const countSchema = z.int().nonnegative();
const readingSchema = z.number().nullable();
const coordinateShape = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

const settingsSchema = z.object({
  unit: z.enum(SPEED_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  consumptionUnit: z.enum(CONSUMPTION_UNITS),
  theme: z.enum(THEME_NAMES),
  autoStart: z.boolean(),
  minAccuracyM: z.number().positive(),
  activeVehicleId: z.string().nullable(),
  isHudMirrored: z.boolean(),
  showsHudRpm: z.boolean(),
}) satisfies z.ZodType<Settings>;

const limiterConfigSchema = z.object({
  enabled: z.boolean(),
  thresholdKmh: amountSchema,
  alertType: z.enum(ALERT_TYPES),
  hysteresisKmh: amountSchema,
}) satisfies z.ZodType<Omit<LimiterConfig, 'vehicleId'>>;

const adapterSchema = z.object({
  id: z.string(),
  transport: z.enum(ADAPTER_TRANSPORTS),
  btAddress: z.string().nullable(),
  host: z.string().nullable(),
  port: z.int().min(1).max(65_535).nullable(),
  label: z.string(),
  supportedPids: z.array(z.string()),
  lastConnectedAtMs: timeSchema.nullable(),
}) satisfies z.ZodType<Omit<Adapter, 'vehicleId'>>;

const vehicleSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(VEHICLE_TYPES),
  showsEnginePanel: z.boolean(),
  fuelType: z.enum(FUEL_TYPES).nullable(),
  engineDisplacementL: amountSchema.nullable(),
  odometerReadingM: amountSchema.nullable(),
  odometerReadAtMs: timeSchema.nullable(),
  createdAtMs: timeSchema,
  limiterConfig: limiterConfigSchema.nullable(),
  adapter: adapterSchema.nullable(),
}) satisfies z.ZodType<Omit<Vehicle, 'hasAdapter'>>;

/** The part of the header that no version may change. */
export const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

export const headerSchema = signatureSchema.extend({
  createdAtMs: timeSchema,
  log: z.object({
    tripCount: countSchema,
    distanceM: amountSchema,
    firstDate: z.iso.date().nullable(),
    lastDate: z.iso.date().nullable(),
  }),
  settings: settingsSchema,
  vehicles: z.array(vehicleSchema),
});

export const tripSchema = z.object({
  id: z.string(),
  vehicleId: z.string().nullable(),
  title: z.string(),
  purpose: z.enum(TRIP_PURPOSES).nullable(),
  note: z.string(),
  startedAtMs: timeSchema,
  endedAtMs: timeSchema.nullable(),
  localStartDate: z.iso.date(),
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  isAutoStarted: z.boolean(),
  distanceM: amountSchema,
  movingTimeS: amountSchema,
  durationS: amountSchema,
  maxSpeedKmh: amountSchema,
  avgSpeedKmh: amountSchema,
  hadObd: z.boolean(),
  fuelUsedL: readingSchema,
  fuelDistanceM: amountSchema,
  pointCount: countSchema,
  routePreview: z.array(z.object({ lat: z.number(), lon: z.number() })),
}) satisfies z.ZodType<Omit<Trip, 'state' | 'pauseReason'>>;

/** A point is stored as an array of these values, in this order. */
const pointSchema = z.object({
  pointIndex: countSchema,
  segmentIndex: countSchema,
  timeMs: timeSchema,
  ...coordinateShape,
  altM: readingSchema,
  speedKmh: amountSchema,
  accuracyM: readingSchema,
  distanceM: amountSchema,
  rpm: readingSchema,
  loadPct: readingSchema,
  coolantC: readingSchema,
  oilC: readingSchema,
  fuelLevelPct: readingSchema,
  consumptionLph: readingSchema,
  consumptionL100: readingSchema,
}) satisfies z.ZodType<TripPoint>;

const POINT_FIELDS = pointSchema.keyof().options;

export function encodePoint(point: TripPoint): (number | null)[] {
  return POINT_FIELDS.map((field) => point[field]);
}

function labelPointValues(values: unknown): unknown {
  if (!Array.isArray(values)) return null;
  const fields: Record<string, unknown> = {};
  POINT_FIELDS.forEach((field, index) => (fields[field] = values[index]));
  return fields;
}

export const pointPageSchema = z.array(z.preprocess(labelPointValues, pointSchema)).min(1);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupVehicle = z.infer<typeof vehicleSchema>;
export type BackupTrip = z.infer<typeof tripSchema>;
