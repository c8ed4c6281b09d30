import type { LocationObject, LocationObjectCoords } from 'expo-location';

import type { LocationFix } from '../services/gps/locationSource';

/** iOS marks an unknown altitude with a negative `altitudeAccuracy`; Android reports 0 for both values. */
function getAltitudeM({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null {
  const accuracyM = altitudeAccuracy ?? 0;
  return accuracyM < 0 || (altitude === 0 && accuracyM === 0) ? null : altitude;
}

export function convertToFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    // iOS reports fractions of a millisecond.
    timeMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: getAltitudeM(coords),
    speedMps: coords.speed,
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
  };
}
