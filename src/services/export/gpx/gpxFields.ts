import { TRIP_PURPOSES, type EngineSample, type Trip } from '../../../database/entities';
import { isValidCoordinate } from '../../../utils/geo';
import type { LocationFix } from '../../gps/locationSource';
import { MAX_TRIP_NOTE_LENGTH, MAX_TRIP_TITLE_LENGTH } from '../../history/tripDetailsSchema';
import type { InputFileProblem } from '../inputFileError';

import type { GpxFields, GpxPoint } from './gpxParser';
import { isValidUtcOffset, parseGpxNumber, parseGpxTime } from './gpxValues';

const MAX_QUOTED_VALUE_LENGTH = 40;

export type TrackPoint =
  | { isUsable: true; fix: LocationFix; engineSample: EngineSample; utcOffsetMinutes: number | null }
  | { isUsable: false; problem: InputFileProblem };

export interface TrackDetails extends Pick<Trip, 'title' | 'note' | 'purpose'> {
  utcOffsetMinutes: number | null;
}

/** Trims `text` and cuts it to `maxLength` code units, never inside a surrogate pair. */
function limitText(text: string | undefined, maxLength: number): string {
  return (text ?? '')
    .trim()
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '');
}

function readEngineSample(fields: GpxFields): EngineSample {
  const readValue = (field: keyof EngineSample): number | null => parseGpxNumber(fields.get(`extensions/${field}`));
  return {
    rpm: readValue('rpm'),
    loadPct: readValue('loadPct'),
    coolantC: readValue('coolantC'),
    oilC: readValue('oilC'),
    fuelLevelPct: readValue('fuelLevelPct'),
    consumptionLph: readValue('consumptionLph'),
    consumptionL100: readValue('consumptionL100'),
  };
}

export function readTrackPoint(point: GpxPoint): TrackPoint {
  const { fields, lineNumber } = point;
  const lat = parseGpxNumber(point.lat);
  const lon = parseGpxNumber(point.lon);
  if (lat === null || lon === null || !isValidCoordinate({ lat, lon })) {
    const value = limitText(`${point.lat ?? ''}, ${point.lon ?? ''}`, MAX_QUOTED_VALUE_LENGTH);
    return { isUsable: false, problem: { kind: 'invalidCoordinate', lineNumber, value } };
  }
  const time = parseGpxTime(fields.get('time'));
  if (!time) {
    const value = limitText(fields.get('time'), MAX_QUOTED_VALUE_LENGTH);
    return { isUsable: false, problem: value ? { kind: 'invalidTime', lineNumber, value } : { kind: 'untimedTracks' } };
  }
  const fix: LocationFix = {
    timeMs: time.timeMs,
    lat,
    lon,
    altM: parseGpxNumber(fields.get('ele')),
    // Only these two are defined as meters per second; apps disagree on the unit of other speed extensions.
    speedMps: parseGpxNumber(fields.get('speed') ?? fields.get('extensions/TrackPointExtension/speed')),
    accuracyM: parseGpxNumber(fields.get('extensions/accuracyM')),
  };
  return { isUsable: true, fix, engineSample: readEngineSample(fields), utcOffsetMinutes: time.utcOffsetMinutes };
}

export function readTrackDetails(fields: GpxFields): TrackDetails {
  const utcOffsetMinutes = parseGpxNumber(fields.get('extensions/utcOffsetMinutes'));
  return {
    title: limitText(fields.get('name')?.replace(/\s+/g, ' '), MAX_TRIP_TITLE_LENGTH),
    note: limitText(fields.get('desc'), MAX_TRIP_NOTE_LENGTH),
    purpose: TRIP_PURPOSES.find((purpose) => purpose === fields.get('extensions/purpose')) ?? null,
    utcOffsetMinutes: utcOffsetMinutes !== null && isValidUtcOffset(utcOffsetMinutes) ? utcOffsetMinutes : null,
  };
}
