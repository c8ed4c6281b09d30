import type { Coordinate } from '../utils/geo';
import type { LocalDate } from '../utils/localDate';

export type { Coordinate };

export const VEHICLE_TYPES = ['car', 'truck', 'motorcycle', 'boat', 'bicycle', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const FUEL_TYPES = ['petrol', 'diesel'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const MAX_VEHICLE_NAME_LENGTH = 40;

export interface Vehicle {
  id: string;
  name: string;
  type: VehicleType;
  /** Derived: true while an adapter is remembered for the vehicle. */
  hasAdapter: boolean;
  showsEnginePanel: boolean;
  fuelType: FuelType | null;
  engineDisplacementL: number | null;
  /** The last reading that the user entered, and when. Both are null or both are set. */
  odometerReadingM: number | null;
  odometerReadAtMs: number | null;
  createdAtMs: number;
}

export const ALERT_TYPES = ['sound', 'vibration', 'flash'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface LimiterConfig {
  vehicleId: string;
  enabled: boolean;
  thresholdKmh: number;
  alertType: AlertType;
  hysteresisKmh: number;
}

export const ADAPTER_TRANSPORTS = ['bluetooth', 'ble', 'wifi'] as const;
export type AdapterTransport = (typeof ADAPTER_TRANSPORTS)[number];

export interface Adapter {
  id: string;
  vehicleId: string;
  transport: AdapterTransport;
  /** The device address for `bluetooth`, the platform's device identifier for `ble`. */
  btAddress: string | null;
  host: string | null;
  port: number | null;
  label: string;
  supportedPids: string[];
  lastConnectedAtMs: number | null;
}

export const TRIP_PURPOSES = ['business', 'private'] as const;
export type TripPurpose = (typeof TRIP_PURPOSES)[number];

/** An `importing` trip is incomplete: it is never listed or counted. */
export type TripState = 'recording' | 'paused' | 'finished' | 'importing';
export type PauseReason = 'auto' | 'manual';

export interface TripFigures {
  distanceM: number;
  movingTimeS: number;
  /** Start to end, without paused time. */
  durationS: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  hadObd: boolean;
  /** Null when no point had a fuel rate. */
  fuelUsedL: number | null;
  /** The distance covered while the fuel rate was known: the denominator of the trip's consumption. */
  fuelDistanceM: number;
}

export interface Trip extends TripFigures {
  id: string;
  /** Null after the vehicle was deleted and its trips were kept. */
  vehicleId: string | null;
  title: string;
  purpose: TripPurpose | null;
  note: string;
  startedAtMs: number;
  endedAtMs: number | null;
  /** The date and UTC offset at the start, so that travel and daylight saving never move the trip to another day. */
  localStartDate: LocalDate;
  utcOffsetMinutes: number;
  state: TripState;
  pauseReason: PauseReason | null;
  isAutoStarted: boolean;
  pointCount: number;
  /** A few dozen positions along the route, for the log's thumbnail. Empty until the trip is finished. */
  routePreview: Coordinate[];
}

export interface EngineSample {
  rpm: number | null;
  loadPct: number | null;
  coolantC: number | null;
  oilC: number | null;
  fuelLevelPct: number | null;
  consumptionLph: number | null;
  consumptionL100: number | null;
}

export const NO_ENGINE_SAMPLE: EngineSample = {
  rpm: null,
  loadPct: null,
  coolantC: null,
  oilC: null,
  fuelLevelPct: null,
  consumptionLph: null,
  consumptionL100: null,
};

export interface TripPoint extends Coordinate, EngineSample {
  /** Consecutive from 0 within the trip. */
  pointIndex: number;
  /** Increases at a gap that adds no distance: a manual pause, or time hidden without background permission. */
  segmentIndex: number;
  /** On the trip's own timeline, which starts at `startedAtMs` and never runs backwards. */
  timeMs: number;
  altM: number | null;
  speedKmh: number;
  accuracyM: number | null;
  /** The trip's cumulative distance at this point. */
  distanceM: number;
}
