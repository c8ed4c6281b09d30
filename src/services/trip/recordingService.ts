import { shallow } from 'zustand/vanilla/shallow';

import { MS_PER_SECOND } from '../../constants/units';
import { NO_ENGINE_SAMPLE, type EngineSample } from '../../database/entities';
import type { Unsubscribe } from '../../utils/emitter';
import type { CancelTimer } from '../clock/clock';
import { MAX_FIX_INTERVAL_MS } from '../gps/fixMath';
import { createFixReceiver } from '../gps/fixReceiver';
import type { LocationFix, LocationSource } from '../gps/locationSource';
import { canReceiveFixes, createLocationUpdates } from '../gps/locationUpdates';
import type { AcceptedFix } from '../gps/speedFilter';
import { createSteadyClock } from '../gps/steadyClock';
import type { Service, ServiceContext } from '../serviceContext';

import { createLimiterStandby } from './limiterStandby';
import { endSegment, pauseByHand, prepareSegment, resumeByHand } from './openTrip';
import { createTripRecorder } from './tripRecorder';
import type { StopResult } from './tripSession';
import { createTripWriter } from './tripWriter';

export interface RecordingDependencies {
  locationSource: LocationSource;
}

/** A failed write rejects nothing: the data stays in memory, `hasWriteFailure` is set, and the write is retried. */
export interface RecordingService extends Service {
  startTrip: () => Promise<void>;
  pauseTrip: () => Promise<void>;
  resumeTrip: () => Promise<void>;
  /** A trip under `MIN_TRIP_DISTANCE_M` is discarded. Rejects when no trip is open. */
  stopTrip: () => Promise<StopResult>;
  dismissNotice: () => void;
}

/** Connects location events, timers and the app's state to the recorder, and decides when location updates run. */
export function createRecordingService(
  context: ServiceContext,
  { locationSource }: RecordingDependencies,
  getEngineSample: () => EngineSample,
): RecordingService {
  const { clock, liveStore, settingsStore } = context;
  const steadyClock = createSteadyClock(clock);
  const writer = createTripWriter(context);
  const recorder = createTripRecorder(context, steadyClock, writer);
  const limiterStandby = createLimiterStandby(steadyClock);
  const locationUpdates = createLocationUpdates(context, locationSource, needsBackgroundUpdates);
  const receiveFixes = createFixReceiver(context, steadyClock, handleAcceptedFix);
  let subscriptions: Unsubscribe[] = [];
  let cancelTick: CancelTimer | undefined;
  let wasHiddenUnrecorded = false;

  function isLimiterOnStandby(): boolean {
    const { limiterConfig, isAppVisible } = liveStore.getState();
    return limiterConfig?.enabled === true && !isAppVisible && limiterStandby.isActive();
  }

  function needsBackgroundUpdates(): boolean {
    const { trip, hasWriteFailure, limiterConfig, isAppVisible } = liveStore.getState();
    // The updates keep the process alive, and with it a stopped trip that is not written yet.
    if (trip || hasWriteFailure || settingsStore.getState().autoStart) return true;
    return isAppVisible ? limiterConfig?.enabled === true : isLimiterOnStandby();
  }

  function scheduleTick(): void {
    cancelTick?.();
    const delayMs = recorder.getDelayToNextSecondMs() ?? (isLimiterOnStandby() ? MS_PER_SECOND : null);
    if (delayMs !== null) cancelTick = clock.setTimer(() => void advanceTime(), delayMs);
  }

  /** Runs after every event, because Android fires no timer in the background. It never rejects. */
  async function advanceTime(): Promise<void> {
    recorder.advanceTime();
    scheduleTick();
    await writer.waitUntilIdle();
    await locationUpdates.synchronizeUpdates();
  }

  function handleAcceptedFix(fix: AcceptedFix): void {
    limiterStandby.addFix(fix);
    // The present engine readings say nothing about a fix that was delivered late.
    const isCurrent = steadyClock.getTimeMs() - fix.timeMs <= MAX_FIX_INTERVAL_MS;
    recorder.addFix({ fix, engineSample: isCurrent ? getEngineSample() : NO_ENGINE_SAMPLE });
  }

  async function handleFixes(fixes: LocationFix[]): Promise<void> {
    if (canReceiveFixes(liveStore.getState())) receiveFixes(fixes);
    clock.runDueTimers();
    await advanceTime();
  }

  function handleVisibilityChange(): void {
    const state = liveStore.getState();
    limiterStandby.renewStandby();
    if (!state.isAppVisible && !canReceiveFixes(state) && state.trip && state.trip.pauseReason !== 'manual') {
      wasHiddenUnrecorded = true;
      recorder.changeTrip(endSegment);
    } else if (state.isAppVisible && wasHiddenUnrecorded) {
      wasHiddenUnrecorded = false;
      recorder.changeTrip(prepareSegment);
      if (liveStore.getState().trip) liveStore.setState({ tripNotice: { kind: 'notRecordedWhileHidden' } });
    }
    void advanceTime();
  }

  function subscribe(): Unsubscribe[] {
    const handleStateChange = (): void => void locationUpdates.synchronizeUpdates();
    return [
      locationSource.subscribe(handleFixes),
      liveStore.subscribe((state) => state.isAppVisible, handleVisibilityChange),
      liveStore.subscribe(
        (state) => [state.isAppVisible, state.permissions, state.limiterConfig?.enabled, state.hasWriteFailure],
        handleStateChange,
        { equalityFn: shallow },
      ),
      settingsStore.subscribe((settings) => settings.autoStart, handleStateChange),
    ];
  }

  function unsubscribeAll(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  async function runCommand<Result>(command: () => Result | Promise<Result>): Promise<Result> {
    const result = await command();
    await advanceTime();
    return result;
  }

  return {
    async start() {
      await recorder.recoverTrip();
      unsubscribeAll();
      subscriptions = subscribe();
      await advanceTime();
    },
    dispose() {
      unsubscribeAll();
      writer.dispose();
    },
    startTrip: () => runCommand(recorder.startTrip),
    pauseTrip: () => runCommand(() => recorder.changeTrip(pauseByHand)),
    resumeTrip: () => runCommand(() => recorder.changeTrip(resumeByHand)),
    stopTrip: () => runCommand(recorder.stopTrip),
    dismissNotice: () => liveStore.setState({ tripNotice: null }),
  };
}
