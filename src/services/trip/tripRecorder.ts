import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import { getTripCheckpoint } from '../../database/tripCheckpointRepository';
import type { TripNotice } from '../../store/liveStore';
import type { SteadyClock } from '../gps/steadyClock';
import type { ServiceContext } from '../serviceContext';

import { createAutoStartDetector, type SampledFix } from './autoStart';
import { createNewTrip } from './newTrip';
import {
  applyAutoPause,
  createOpenTrip,
  getLongPauseAction,
  markReminded,
  prepareSegment,
  takeSnapshot,
  type OpenTrip,
  type TripSnapshot,
} from './openTrip';
import { createTripSession, type StopResult, type TripSession } from './tripSession';
import type { TripCheckpoint, TripWriter } from './tripWriter';

/** After a longer absence the next drive may have begun, and two drives must never merge. */
const MAX_CONTINUATION_GAP_MS = 10 * MS_PER_MINUTE;

type TripTransition = (openTrip: OpenTrip, timeMs: number) => OpenTrip;

/** Opens and closes trips: by hand, automatically, and after a restart. */
export interface TripRecorder {
  recoverTrip: () => Promise<void>;
  /** Has no effect while a trip is open. */
  startTrip: () => void;
  stopTrip: () => Promise<StopResult>;
  /** Applies `transition` to the open trip, if there is one, at the present time on its timeline. */
  changeTrip: (transition: TripTransition) => void;
  addFix: (sampledFix: SampledFix) => void;
  /** Does whatever has become due: pausing, finishing, reminding, writing and publishing. */
  advanceTime: () => void;
  /** Returns the time until the open trip's duration reaches a whole second, or null when no trip is open. */
  getDelayToNextSecondMs: () => number | null;
}

export function createTripRecorder(
  context: ServiceContext,
  steadyClock: SteadyClock,
  writer: TripWriter,
): TripRecorder {
  const { clock, liveStore, notifier, reportError, settingsStore, translate } = context;
  const autoStartDetector = createAutoStartDetector();
  let session: TripSession | null = null;

  function showNotice(tripNotice: TripNotice): void {
    liveStore.setState({ tripNotice });
  }

  function openNewTrip(steadyStartMs: number, isAutoStarted: boolean): TripSession {
    const vehicle = liveStore.getState().activeVehicle;
    const timelineOffsetMs = clock.getTimeMs() - steadyClock.getTimeMs();
    const startedAtMs = steadyStartMs + timelineOffsetMs;
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(startedAtMs);
    const trip = createNewTrip({ id: context.createId(), vehicle, startedAtMs, utcOffsetMinutes }, translate);
    const openTrip = createOpenTrip({ ...trip, isAutoStarted });
    return createTripSession(context, { steadyClock, writer, openTrip, timelineOffsetMs });
  }

  function closeSession(): void {
    session = null;
    const { tripNotice } = liveStore.getState();
    // A notice that names a finished trip outlives the open one; the others are about the open trip.
    liveStore.setState({ trip: null, tripNotice: tripNotice && 'tripId' in tripNotice ? tripNotice : null });
  }

  /** Resolves to the id of the trip, or to null when it was too short to keep. */
  async function finishUnattended(current: TripSession, end: TripSnapshot): Promise<string | null> {
    closeSession();
    const result = await current.finishTrip(end);
    return result.status === 'discarded' ? null : current.getOpenTrip().trip.id;
  }

  async function finishAutomatically(current: TripSession): Promise<void> {
    const tripId = await finishUnattended(current, current.getOpenTrip().atLastMovement);
    if (tripId) showNotice({ kind: 'finishedAutomatically', tripId });
  }

  function remindOfPause(current: TripSession): void {
    current.setOpenTrip(markReminded(current.getOpenTrip()));
    showNotice({ kind: 'longPause' });
    if (liveStore.getState().isAppVisible) return;
    const title = translate('recording.pauseReminder.title');
    const body = translate('recording.pauseReminder.body');
    notifier.showNotification({ kind: 'trip', title, body }).catch(reportError);
  }

  function applyDeadlines(current: TripSession, timeMs: number): 'finish' | 'remind' | null {
    current.setOpenTrip(applyAutoPause(current.getOpenTrip(), timeMs));
    const action = getLongPauseAction(current.getOpenTrip(), timeMs);
    if (action === 'finish') finishAutomatically(current).catch(reportError);
    return action;
  }

  function advanceTime(): void {
    if (session && applyDeadlines(session, session.getTripTimeMs()) === 'remind') remindOfPause(session);
    const { tripNotice } = liveStore.getState();
    if (tripNotice?.kind === 'longPause' && !session?.getOpenTrip().pause) liveStore.setState({ tripNotice: null });
    session?.refreshTrip();
  }

  function changeTrip(transition: TripTransition): void {
    if (session) applyDeadlines(session, session.getTripTimeMs());
    session?.setOpenTrip(transition(session.getOpenTrip(), session.getTripTimeMs()));
    advanceTime();
  }

  function detectAutoStart(sampledFix: SampledFix): void {
    const triggerFixes = autoStartDetector.addFix(sampledFix);
    const [first] = triggerFixes;
    if (!first || !settingsStore.getState().autoStart || !liveStore.getState().activeVehicle) return;
    session = openNewTrip(first.fix.timeMs, true);
    triggerFixes.forEach(session.addFix);
  }

  async function recoverTrip(): Promise<void> {
    const checkpoint = session ? null : await getTripCheckpoint<TripCheckpoint>(context.database);
    if (!checkpoint) return;
    const { openTrip } = checkpoint;
    const absenceMs = clock.getTimeMs() - checkpoint.phoneTimeMs;
    const timelineOffsetMs = checkpoint.tripTimeMs + Math.max(0, absenceMs) - steadyClock.getTimeMs();
    session = createTripSession(context, { steadyClock, writer, openTrip, timelineOffsetMs });
    // A negative absence means that the phone's clock was set back, and then the true absence is unknown.
    if (Math.abs(absenceMs) <= MAX_CONTINUATION_GAP_MS) {
      showNotice({ kind: 'continuedAfterRestart' });
      changeTrip(prepareSegment);
      return;
    }
    const tripId = await finishUnattended(session, openTrip.atLastPoint);
    if (tripId) showNotice({ kind: 'finishedAfterRestart', tripId });
    else if (!openTrip.trip.isAutoStarted) showNotice({ kind: 'discardedAfterRestart' });
  }

  return {
    recoverTrip,
    startTrip() {
      if (session) return;
      session = openNewTrip(steadyClock.getTimeMs(), false);
      liveStore.setState({ tripNotice: null });
      advanceTime();
    },
    async stopTrip() {
      const current = session;
      if (!current) throw new Error('Cannot stop a trip: no trip is open.');
      closeSession();
      if (liveStore.getState().speedKmh !== 0) autoStartDetector.waitForStandstill(steadyClock.getTimeMs());
      return current.finishTrip(takeSnapshot(current.getOpenTrip(), current.getTripTimeMs()));
    },
    changeTrip,
    addFix(sampledFix) {
      // With timers frozen, a fix can be the first event after a deadline, and must not extend a trip that has ended.
      if (session) applyDeadlines(session, session.getTripTimeMs(sampledFix.fix.timeMs));
      if (session) session.addFix(sampledFix);
      else detectAutoStart(sampledFix);
    },
    advanceTime,
    getDelayToNextSecondMs() {
      if (!session) return null;
      const { trip, pausedMs } = session.getOpenTrip();
      return MS_PER_SECOND - ((session.getTripTimeMs() - trip.startedAtMs - pausedMs) % MS_PER_SECOND);
    },
  };
}
