import type { CancelTimer, Clock } from '../../clock/clock';
import { isResetLine, normalizeLine, parseReply, RESET_COMMAND, type Reply } from '../protocol/parseReply';
import { PROGRESS_MARKERS, PROMPT } from '../transport/lineSplitter';
import type { ObdTransport } from '../transport/obdTransport';

import { AdapterResetError, ObdError } from './obdError';

const REPLY_TIMEOUT_MS = 2000;
export const PROTOCOL_SEARCH_TIMEOUT_MS = 30_000;
/** After 7F 01 78 an ECU may take 5 s to answer. */
const RESPONSE_PENDING_TIMEOUT_MS = 5000 + REPLY_TIMEOUT_MS;
const RESPONSE_PENDING = '7F0178';
/** Limits the extensions of one request, so that an adapter that reports progress forever still times out. */
const MAX_REQUEST_DURATION_MS = 60_000;
const MAX_CONSECUTIVE_TIMEOUT_COUNT = 3;
/** Eight ECUs that each send a length line and three frames, with a margin. Older lines are dropped. */
const MAX_REPLY_LINE_COUNT = 48;

export type RequestResult = Reply | { outcome: 'timeout' };

export interface CommandChannel {
  /**
   * Sends `command` and resolves with its reply. The adapter handles one command at a time, so await each call.
   * Rejects with ObdError on the third timeout in a row or a failed write, and with AdapterResetError after a reset.
   */
  request: (command: string, timeoutMs?: number) => Promise<RequestResult>;
  /** Rejects the pending request and all later ones. */
  close: () => void;
}

interface PendingRequest {
  command: string;
  startTimeMs: number;
  deadlineMs: number;
  cancelTimeout?: CancelTimer;
  resolve: (result: RequestResult) => void;
}

function getTimeoutExtensionMs(line: string): number {
  if (PROGRESS_MARKERS.includes(line)) return PROTOCOL_SEARCH_TIMEOUT_MS;
  return normalizeLine(line).startsWith(RESPONSE_PENDING) ? RESPONSE_PENDING_TIMEOUT_MS : 0;
}

export function createCommandChannel(transport: ObdTransport, clock: Clock): CommandChannel {
  let lines: string[] = [];
  let pendingRequest: PendingRequest | null = null;
  let consecutiveTimeoutCount = 0;
  let hasResetWhileIdle = false;
  let closeError: ObdError | null = null;

  function settleRequest(result: RequestResult): void {
    pendingRequest?.cancelTimeout?.();
    pendingRequest?.resolve(result);
    pendingRequest = null;
  }

  function closeWithError(error: ObdError): void {
    closeError ??= error;
    unsubscribe();
    settleRequest({ outcome: 'stopped' });
  }

  function extendDeadline(request: PendingRequest, timeoutMs: number): void {
    const nowMs = clock.getMonotonicTimeMs();
    const deadlineMs = Math.min(nowMs + timeoutMs, request.startTimeMs + MAX_REQUEST_DURATION_MS);
    if (deadlineMs <= request.deadlineMs) return;
    request.deadlineMs = deadlineMs;
    request.cancelTimeout?.();
    request.cancelTimeout = clock.setTimer(() => settleRequest({ outcome: 'timeout' }), deadlineMs - nowMs);
  }

  function handleLine(line: string): void {
    // Platform timers may be frozen. Running them first also keeps an overdue reply from passing as a current one.
    clock.runDueTimers();
    if (line === PROMPT) {
      const reply = pendingRequest && parseReply(pendingRequest.command, lines);
      lines = [];
      if (reply && reply.outcome !== 'unrelated') settleRequest(reply);
      return;
    }
    lines = [...lines, line].slice(-MAX_REPLY_LINE_COUNT);
    if (pendingRequest) extendDeadline(pendingRequest, getTimeoutExtensionMs(line));
    else if (isResetLine(normalizeLine(line))) hasResetWhileIdle = true;
  }

  function sendCommand(command: string, timeoutMs: number): Promise<RequestResult> {
    return new Promise((resolve) => {
      const startTimeMs = clock.getMonotonicTimeMs();
      pendingRequest = { command, startTimeMs, deadlineMs: startTimeMs, resolve };
      extendDeadline(pendingRequest, timeoutMs);
      transport.write(command).catch((cause: unknown) => {
        closeWithError(new ObdError('connectionLost', `Writing command=${command} failed.`, { cause }));
      });
    });
  }

  async function request(command: string, timeoutMs = REPLY_TIMEOUT_MS): Promise<RequestResult> {
    if (closeError) throw closeError;
    if (command === RESET_COMMAND) hasResetWhileIdle = false;
    if (hasResetWhileIdle) throw new AdapterResetError(command);

    const result = await sendCommand(command, timeoutMs);
    if (closeError) throw closeError;
    if (result.outcome === 'adapterReset') throw new AdapterResetError(command);
    consecutiveTimeoutCount = result.outcome === 'timeout' ? consecutiveTimeoutCount + 1 : 0;
    if (consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT) {
      throw new ObdError('noResponse', `${consecutiveTimeoutCount} timeouts in a row, the last at command=${command}.`);
    }
    return result;
  }

  const unsubscribe = transport.onLine(handleLine);

  return { request, close: () => closeWithError(new ObdError('connectionLost', 'The command channel is closed.')) };
}
