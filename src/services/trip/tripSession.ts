import { shallow } from 'zustand/vanilla/shallow';

import { MIN_TRIP_DISTANCE_M } from '../../constants/trips';
import type { TripPoint } from '../../database/entities';
import type { SteadyClock } from '../gps/steadyClock';
import type { ServiceContext } from '../serviceContext';

import type { SampledFix } from './autoStart';
import { getCurrentTrip, getFinishedTrip, recordFix, type OpenTrip, type TripSnapshot } from './openTrip';
import type { TripWriter } from './tripWriter';

/** A kill loses the points since the last write. With the next fix a second away, this keeps that under 5 s. */
const POINT_WRITE_INTERVAL_MS = 4000;

/** Without new points the checkpoint is still renewed, because its age tells a new process how long the app was gone. */
const IDLE_WRITE_INTERVAL_MS = 30_000;

export type StopResult = { status: 'saved'; tripId: string } | { status: 'pending' } | { status: 'discarded' };

/** Holds one open trip in this process, and keeps the live store and the database up to date with it. */
export interface TripSession {
  getOpenTrip: () => OpenTrip;
  /** Converts a time of the steady clock, by default the present, to the trip's timeline. */
  getTripTimeMs: (steadyTimeMs?: number) => number;
  /** Replaces the state, and writes it at once when it differs. */
  setOpenTrip: (openTrip: OpenTrip) => void;
  /** `sampledFix` is dated by the steady clock. */
  addFix: (sampledFix: SampledFix) => void;
  /** Publishes the figures, and writes when a write is due. */
  refreshTrip: () => void;
  finishTrip: (end: TripSnapshot) => Promise<StopResult>;
}

export interface TripSessionOptions {
  steadyClock: SteadyClock;
  writer: TripWriter;
  openTrip: OpenTrip;
  /** The trip's timeline minus the steady clock. */
  timelineOffsetMs: number;
}

export function createTripSession({ clock, liveStore }: ServiceContext, options: TripSessionOptions): TripSession {
  const { steadyClock, writer, timelineOffsetMs } = options;
  let { openTrip } = options;
  let unwrittenPoints: TripPoint[] = [];
  let writtenAtMs = -Infinity;
  let writtenPointTimeMs = openTrip.atLastPoint.timeMs;

  function getTripTimeMs(steadyTimeMs = steadyClock.getTimeMs()): number {
    return steadyTimeMs + timelineOffsetMs;
  }

  function takePoints(): TripPoint[] {
    const points = unwrittenPoints;
    unwrittenPoints = [];
    return points;
  }

  function writeProgress(): void {
    writtenAtMs = getTripTimeMs();
    writtenPointTimeMs = openTrip.atLastPoint.timeMs;
    const checkpoint = { openTrip, tripTimeMs: writtenAtMs, phoneTimeMs: clock.getTimeMs() };
    const trip = getCurrentTrip(openTrip, writtenAtMs);
    void writer.writeChange({ kind: 'progress', trip, points: takePoints(), checkpoint });
  }

  function refreshTrip(): void {
    const timeMs = getTripTimeMs();
    const arePointsDue = unwrittenPoints.length > 0 && timeMs - writtenPointTimeMs >= POINT_WRITE_INTERVAL_MS;
    if (arePointsDue || timeMs - writtenAtMs >= IDLE_WRITE_INTERVAL_MS) writeProgress();
    const trip = getCurrentTrip(openTrip, timeMs);
    if (!shallow(liveStore.getState().trip, trip)) liveStore.setState({ trip });
  }

  return {
    getOpenTrip: () => openTrip,
    getTripTimeMs,
    setOpenTrip(nextOpenTrip) {
      if (nextOpenTrip === openTrip) return;
      openTrip = nextOpenTrip;
      writeProgress();
    },
    addFix({ fix, engineSample }) {
      const result = recordFix(openTrip, { fix: { ...fix, timeMs: getTripTimeMs(fix.timeMs) }, engineSample });
      openTrip = result.openTrip;
      if (result.point) unwrittenPoints.push(result.point);
    },
    refreshTrip,
    async finishTrip(end) {
      const trip = getFinishedTrip(openTrip, end);
      if (trip.distanceM < MIN_TRIP_DISTANCE_M) {
        await writer.writeChange({ kind: 'discard', trip: openTrip.trip, points: [] });
        return { status: 'discarded' };
      }
      const isWritten = await writer.writeChange({ kind: 'finish', trip, points: takePoints() });
      return isWritten ? { status: 'saved', tripId: trip.id } : { status: 'pending' };
    },
  };
}
