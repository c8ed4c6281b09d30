import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LimiterConfig, Trip, TripFigures, Vehicle } from '../database/entities';
import type { PermissionState } from '../services/permissions/permissionSource';

import type { Store } from './store';

/** `none`: no fix is arriving. `weak`: fixes arrive, but the accuracy filter drops them. */
export type GpsFix = 'none' | 'weak' | 'good';

/** The open trip. `pauseReason` is null while it records. */
export type LiveTrip = TripFigures &
  Pick<Trip, 'id' | 'vehicleId' | 'startedAtMs' | 'utcOffsetMinutes' | 'pauseReason' | 'isAutoStarted'>;

/** Something that happened to a trip without the user's action. It is shown until dismissed. */
export type TripNotice =
  | { kind: 'continuedAfterRestart' }
  | { kind: 'finishedAfterRestart'; tripId: string }
  | { kind: 'discardedAfterRestart' }
  | { kind: 'finishedAutomatically'; tripId: string }
  | { kind: 'longPause' }
  | { kind: 'notRecordedWhileHidden' };

export interface LiveState {
  isAppVisible: boolean;
  permissions: PermissionState;
  /** Every vehicle, oldest first. Empty until onboarding is complete. */
  vehicles: Vehicle[];
  activeVehicle: Vehicle | null;
  /** Null when there is no current speed; 0 at a standstill. */
  speedKmh: number | null;
  gpsFix: GpsFix;
  accuracyM: number | null;
  trip: LiveTrip | null;
  tripNotice: TripNotice | null;
  /** True while trip data is held in memory because writing it failed. */
  hasWriteFailure: boolean;
  /** The active vehicle's limiter configuration. */
  limiterConfig: LimiterConfig | null;
  overLimit: boolean;
}

export type LiveStore = Store<LiveState>;

export function createLiveStore(isAppVisible: boolean): LiveStore {
  const initialState: LiveState = {
    isAppVisible,
    permissions: {
      location: 'requestable',
      backgroundLocation: 'requestable',
      notifications: 'requestable',
      isLocationPrecise: true,
      isLocationEnabled: true,
    },
    vehicles: [],
    activeVehicle: null,
    speedKmh: null,
    gpsFix: 'none',
    accuracyM: null,
    trip: null,
    tripNotice: null,
    hasWriteFailure: false,
    limiterConfig: null,
    overLimit: false,
  };
  return createStore<LiveState>()(subscribeWithSelector(() => initialState));
}
