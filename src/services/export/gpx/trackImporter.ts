import { MIN_TRIP_DISTANCE_M } from '../../../constants/trips';
import type { Trip, TripPoint, Vehicle } from '../../../database/entities';
import { hasPoint, updateStagedTrip } from '../../../database/importRepository';
import { insertTripPoints } from '../../../database/tripPointRepository';
import { insertTrip } from '../../../database/tripRepository';
import type { ServiceContext } from '../../serviceContext';
import { createNewTrip } from '../../trip/newTrip';
import { createTrackProcessor } from '../../trip/trackProcessor';
import type { InputFileProblem } from '../inputFileError';
import { deleteStagedTrip } from '../stagedTrips';

import type { TrackDetails, TrackPoint } from './gpxFields';

export type TrackOutcome =
  { status: 'added' | 'existing' | 'short' | 'empty' } | { status: 'unusable'; problem: InputFileProblem };

/** Turns one track into one staged trip. */
export interface TrackImporter {
  addPoint: (point: TrackPoint) => void;
  endSegment: () => void;
  /** Writes the points that are held in memory. */
  flushPoints: () => Promise<void>;
  /** Leaves the trip staged when the outcome is `added`, and deletes it otherwise. */
  finishTrack: (details: TrackDetails) => Promise<TrackOutcome>;
}

export function createTrackImporter(context: ServiceContext, vehicle: Vehicle): TrackImporter {
  const { clock, createId, database, translate } = context;
  const id = createId();
  const processor = createTrackProcessor();
  const pendingPoints: TripPoint[] = [];
  let endPoints: { first: TripPoint; last: TripPoint } | null = null;
  let usableCount = 0;
  let unusableCount = 0;
  let firstProblem: InputFileProblem | null = null;
  let fileUtcOffsetMinutes: number | null = null;

  function createStagedTrip(startedAtMs: number, knownUtcOffsetMinutes: number | null): Trip {
    const utcOffsetMinutes = knownUtcOffsetMinutes ?? clock.getUtcOffsetMinutes(startedAtMs);
    return { ...createNewTrip({ id, vehicle, startedAtMs, utcOffsetMinutes }, translate), state: 'importing' };
  }

  async function flushPoints(): Promise<void> {
    const points = pendingPoints.splice(0);
    const [first] = points;
    const last = points.at(-1);
    if (!first || !last) return;
    await database.write(async (transaction) => {
      if (!endPoints) await insertTrip(transaction, createStagedTrip(first.timeMs, null));
      await insertTripPoints(transaction, id, points);
    });
    endPoints = { first: endPoints?.first ?? first, last };
  }

  async function completeTrip(details: TrackDetails): Promise<TrackOutcome> {
    // A few bad points leave a gap that the figures bridge. With a majority of them, the figures would be wrong.
    if (firstProblem && unusableCount > usableCount) return { status: 'unusable', problem: firstProblem };
    if (usableCount === 0) return { status: 'empty' };
    const summary = processor.getSummary();
    if (!summary || !endPoints || summary.distanceM < MIN_TRIP_DISTANCE_M) return { status: 'short' };
    if ((await hasPoint(database, endPoints.first, id)) && (await hasPoint(database, endPoints.last, id))) {
      return { status: 'existing' };
    }
    const { title, note, purpose, utcOffsetMinutes } = details;
    const newTrip = createStagedTrip(summary.startedAtMs, utcOffsetMinutes ?? fileUtcOffsetMinutes);
    const trip = { ...newTrip, ...summary, title: title || newTrip.title, note, purpose };
    await database.write((transaction) => updateStagedTrip(transaction, trip));
    return { status: 'added' };
  }

  return {
    addPoint(point) {
      if (point.isUsable) {
        usableCount += 1;
        fileUtcOffsetMinutes ??= point.utcOffsetMinutes;
        pendingPoints.push(...processor.addFix(point.fix, point.engineSample));
      } else {
        unusableCount += 1;
        firstProblem ??= point.problem;
      }
    },
    endSegment: () => void pendingPoints.push(...processor.endSegment()),
    flushPoints,
    async finishTrack(details) {
      await flushPoints();
      const outcome = await completeTrip(details);
      if (outcome.status !== 'added' && endPoints) await deleteStagedTrip(database, id);
      return outcome;
    },
  };
}
