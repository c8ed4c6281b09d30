import { getReportedFuel, type ReportedFuel } from '../engine/fuelRate';
import { DESCRIBE_PROTOCOL_COMMAND } from '../protocol/parseReply';
import { BITMAP_PIDS, PIDS } from '../protocol/pids';

import { PROTOCOL_SEARCH_TIMEOUT_MS, type CommandChannel, type RequestResult } from './commandChannel';
import { ObdError } from './obdError';
import { isRefusal, requestPids, resynchronizeChannel } from './pidRequests';

/** These values are read once per connection, so a transient miss must not decide them. */
const MAX_ATTEMPT_COUNT = 3;

/** ELM327 protocols 1 to 5 are J1850, ISO 9141 and KWP2000, which allow one PID per request. */
const SINGLE_PID_PROTOCOLS = [1, 2, 3, 4, 5];

export interface VehicleDescription {
  /** The union of all ECUs' bitmaps. */
  supportedPids: string[];
  reportedFuel: ReportedFuel | null;
  /** False only when the protocol is known not to be CAN. Many clones do not name their protocol. */
  mayAcceptMultiPid: boolean;
}

async function searchProtocol(channel: CommandChannel): Promise<string[]> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const result = await requestPids(channel, [BITMAP_PIDS[0]], PROTOCOL_SEARCH_TIMEOUT_MS);
    if (result.outcome === 'supportedPids') return result.pids;
    if (result.outcome === 'timeout') throw new ObdError('noResponse', 'The protocol search timed out.');
  }
  throw new ObdError('noVehicle', `No PID bitmap arrived in ${MAX_ATTEMPT_COUNT} attempts.`);
}

export async function discoverVehicle(
  channel: CommandChannel,
  waitUntilDue: () => Promise<void>,
): Promise<VehicleDescription> {
  /** Returns the answer, otherwise the last failure that was no refusal, otherwise a refusal. */
  async function readPid(pid: string): Promise<RequestResult> {
    let failure: RequestResult = { outcome: 'noData' };
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const result = await requestPids(channel, [pid]);
      if (result.outcome === 'supportedPids' || result.outcome === 'values') return result;
      if (!isRefusal(result)) failure = result;
      await resynchronizeChannel(channel, waitUntilDue);
    }
    return failure;
  }

  async function readSupportedPids(): Promise<string[]> {
    const pids = await searchProtocol(channel);
    for (const bitmapPid of BITMAP_PIDS.slice(1)) {
      if (!pids.includes(bitmapPid)) break;
      const result = await readPid(bitmapPid);
      if (result.outcome === 'supportedPids') pids.push(...result.pids);
      // The bitmap exists but cannot be read, so polling finds out which of the higher PIDs answer.
      else if (!isRefusal(result))
        pids.push(
          ...Object.values(PIDS)
            .map(({ pid }) => pid)
            .filter((pid) => pid > bitmapPid),
        );
    }
    return pids;
  }

  async function readFuel(supportedPids: string[]): Promise<ReportedFuel | null> {
    // Older diesels lack the fuel type PID, but declare compression ignition in their monitor status.
    for (const { pid } of [PIDS.fuelType, PIDS.compressionIgnition]) {
      if (!supportedPids.includes(pid)) continue;
      const result = await readPid(pid);
      const reportedFuel = result.outcome === 'values' && getReportedFuel(result.values);
      if (reportedFuel) return reportedFuel;
    }
    return null;
  }

  const supportedPids = await readSupportedPids();
  const protocol = await channel.request(DESCRIBE_PROTOCOL_COMMAND);
  // The real reply may still be in flight, and its two characters are valid hexadecimal data.
  if (protocol.outcome !== 'protocol') await resynchronizeChannel(channel, waitUntilDue);
  return {
    supportedPids,
    reportedFuel: await readFuel(supportedPids),
    mayAcceptMultiPid: protocol.outcome !== 'protocol' || !SINGLE_PID_PROTOCOLS.includes(protocol.protocolNumber),
  };
}
