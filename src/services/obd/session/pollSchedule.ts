import type { PidName } from '../protocol/pids';

import type { RequestResult } from './commandChannel';
import { isRefusal } from './pidRequests';

const MAX_PIDS_PER_REQUEST = 6;
const PID_RETRY_INTERVAL_MS = 30_000;
/** A refusal is confirmed once, so that one miss does not blank a working reading for the whole retry interval. */
const MAX_REFUSAL_COUNT = 2;
/** A timeout or a corrupt reply says less about the PID than a refusal does. */
const MAX_MISS_COUNT = 4;
const MAX_MULTI_PID_FAILURE_COUNT = 4;

/** `untested`: the next multi-PID request is the probe. */
export type MultiPidSupport = 'untested' | 'supported' | 'unsupported';

export interface PollSchedule {
  /** True while the PID is requested only once per retry interval. */
  isSuspended: (name: PidName) => boolean;
  getMultiPidSupport: () => MultiPidSupport;
  /** Chooses the next request from `polledNames`, which is not empty and has no suspended PID. */
  selectRequest: (polledNames: PidName[], nowMs: number) => PidName[];
  /** Returns the PIDs for which the vehicle has declared that it has no value. */
  recordResult: (names: PidName[], result: RequestResult, nowMs: number) => PidName[];
}

/** True when a PID that is absent from `result` was refused, rather than lost. */
function isConclusive(result: RequestResult): boolean {
  return result.outcome === 'values' || isRefusal(result);
}

export function createPollSchedule(initialMultiPidSupport: MultiPidSupport): PollSchedule {
  const missCounts = new Map<PidName, number>();
  const retryTimesMs = new Map<PidName, number>();
  const lastRequestIndexes = new Map<PidName, number>();
  let requestIndex = 0;
  let multiPidSupport = initialMultiPidSupport;
  let multiPidFailureCount = 0;

  function chooseNames(polledNames: PidName[], nowMs: number): PidName[] {
    const rpmNames = polledNames.filter((name) => name === 'rpm');
    const otherNames = polledNames
      .filter((name) => name !== 'rpm')
      .sort((first, second) => (lastRequestIndexes.get(first) ?? 0) - (lastRequestIndexes.get(second) ?? 0));
    const retryNames = [...retryTimesMs].filter(([, retryTimeMs]) => retryTimeMs <= nowMs).map(([name]) => name);

    if (multiPidSupport === 'unsupported') {
      const isRpmDue = lastRequestIndexes.get('rpm') !== requestIndex;
      return [...(isRpmDue ? rpmNames : []), ...retryNames, ...otherNames, ...rpmNames].slice(0, 1);
    }
    // Requested alone, a missing PID shows whether the vehicle lacks it or the adapter dropped it.
    const [doubtfulName] = [...polledNames.filter((name) => missCounts.has(name)), ...retryNames];
    return doubtfulName ? [doubtfulName] : [...rpmNames, ...otherNames].slice(0, MAX_PIDS_PER_REQUEST);
  }

  function recordMultiPidReply(answeredCount: number, requestedCount: number): void {
    multiPidFailureCount = answeredCount === requestedCount ? 0 : multiPidFailureCount + 1;
    const hasFailedProbe = multiPidSupport === 'untested' && answeredCount <= 1;
    const isUnsupported = hasFailedProbe || multiPidFailureCount >= MAX_MULTI_PID_FAILURE_COUNT;
    multiPidSupport = isUnsupported ? 'unsupported' : 'supported';
  }

  function recordMiss(name: PidName, maxMissCount: number, nowMs: number): void {
    const missCount = (missCounts.get(name) ?? 0) + 1;
    missCounts.set(name, missCount);
    if (missCount >= maxMissCount || retryTimesMs.has(name)) retryTimesMs.set(name, nowMs + PID_RETRY_INTERVAL_MS);
  }

  return {
    isSuspended: (name) => retryTimesMs.has(name),
    getMultiPidSupport: () => multiPidSupport,
    selectRequest(polledNames, nowMs) {
      const names = chooseNames(polledNames, nowMs);
      requestIndex += 1;
      for (const name of names) lastRequestIndexes.set(name, requestIndex);
      return names;
    },
    recordResult(names, result, nowMs) {
      const answeredNames = names.filter((name) => result.outcome === 'values' && name in result.values);
      for (const name of answeredNames) {
        missCounts.delete(name);
        retryTimesMs.delete(name);
      }
      if (names.length > 1) {
        recordMultiPidReply(answeredNames.length, names.length);
        // The request's form is at fault, and not its PIDs.
        if (multiPidSupport === 'unsupported' || !isConclusive(result)) return [];
      }
      const missedNames = names.filter((name) => !answeredNames.includes(name));
      for (const name of missedNames)
        recordMiss(name, isConclusive(result) ? MAX_REFUSAL_COUNT : MAX_MISS_COUNT, nowMs);
      return isConclusive(result) ? missedNames : [];
    },
  };
}
