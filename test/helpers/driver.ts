import type { NodeDependencies } from '../../dev/node/createNodeDependencies';
import type { Coordinate } from '../../src/database/entities';
import type { LocationFix } from '../../src/services/gps/locationSource';
import { offsetCoordinate } from '../../src/utils/geo';

const DEFAULT_ORIGIN = { lat: 53.35, lon: -6.26 };

export interface DriveOptions {
  /** Fixes per location event. */
  batchSize?: number;
  /** Replaces fields of every fix, for example `{ accuracyM: 80 }`. */
  overrides?: Partial<LocationFix>;
}

/**
 * Drives due east on simulated time, with one exact fix at the end of each second.
 * The filter confirms the first fix, and any change above 50 km/h, with the next fix: drive for at least 2 s.
 */
export function createDriver(
  { timeSource, recording }: Pick<NodeDependencies, 'timeSource' | 'recording'>,
  origin: Coordinate = DEFAULT_ORIGIN,
) {
  // The receiver's clock does not follow changes of the phone's clock.
  const receiverEpochMs = timeSource.getTimeMs() - timeSource.getMonotonicTimeMs();
  let distanceM = 0;

  function createFix(speedKmh: number, overrides: Partial<LocationFix> = {}): LocationFix {
    return {
      ...offsetCoordinate(origin, 0, distanceM),
      timeMs: Math.round(receiverEpochMs + timeSource.getMonotonicTimeMs()),
      altM: 20,
      speedMps: speedKmh / 3.6,
      accuracyM: 5,
      ...overrides,
    };
  }

  async function driveWithoutSignal(speedKmh: number, durationS: number) {
    await timeSource.advanceTime(durationS * 1000);
    distanceM += (speedKmh / 3.6) * durationS;
  }

  async function driveAtSpeed(speedKmh: number, durationS: number, { batchSize = 1, overrides }: DriveOptions = {}) {
    const batch: LocationFix[] = [];
    for (let elapsedS = 1; elapsedS <= durationS; elapsedS++) {
      await driveWithoutSignal(speedKmh, 1);
      batch.push(createFix(speedKmh, overrides));
      if (batch.length === batchSize || elapsedS === durationS) {
        await recording.locationSource.emitFixes(batch.splice(0));
      }
    }
  }

  return {
    driveAtSpeed,
    driveWithoutSignal,
    parkVehicle: (durationS: number, options?: DriveOptions) => driveAtSpeed(0, durationS, options),
    createFix,
    getDistanceM: () => distanceM,
  };
}
