import { BITMAP_PIDS, createPidCommand } from '../protocol/pids';

import type { CommandChannel, RequestResult } from './commandChannel';
import { ObdError } from './obdError';

/** About two seconds of requests, which outlasts the ECU's silence while the engine cranks. */
const MAX_RESYNCHRONIZATION_ATTEMPT_COUNT = 8;

/** True when the vehicle or the adapter declined the request, as opposed to a reply that was lost or corrupted. */
export function isRefusal({ outcome }: RequestResult): boolean {
  return outcome === 'noData' || outcome === 'commandRejected' || outcome === 'negativeResponse';
}

/** Sends a mode 01 request. Rejects when the adapter reports that the vehicle's bus is down. */
export async function requestPids(channel: CommandChannel, pids: string[], timeoutMs?: number): Promise<RequestResult> {
  const command = createPidCommand(pids);
  const result = await channel.request(command, timeoutMs);
  if (result.outcome === 'noVehicle') throw new ObdError('noVehicle', `The bus is down at command=${command}.`);
  return result;
}

/**
 * Requests the first bitmap until it is answered. No other request contains that PID, so late replies are discarded
 * meanwhile; and every vehicle supports it, so continued refusal means that the ignition is off.
 */
export async function resynchronizeChannel(channel: CommandChannel, waitUntilDue: () => Promise<void>): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_RESYNCHRONIZATION_ATTEMPT_COUNT; attemptIndex++) {
    await waitUntilDue();
    const { outcome } = await requestPids(channel, [BITMAP_PIDS[0]]);
    if (outcome === 'supportedPids') return;
  }
  throw new ObdError('noVehicle', `No PID bitmap arrived in ${MAX_RESYNCHRONIZATION_ATTEMPT_COUNT} attempts.`);
}
