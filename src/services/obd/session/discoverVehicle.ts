import { PROTOCOL_SEARCH_TIMEOUT_MS, type CommandChannel, type RequestResult } from './commandChannel';
import { ObdError } from './obdError';
import { getReportedFuel, type ReportedFuel } from '../engine/fuelRate';
import { DESCRIBE_PROTOCOL_COMMAND } from '../protocol/parseReply';
import { BITMAP_PIDS, createPidCommand, PIDS, type PidValues } from '../protocol/pids';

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

/** Sends a mode 01 request. Rejects when the adapter reports that the vehicle's bus is down. */
export async function requestPids(channel: CommandChannel, pids: string[], timeoutMs?: number): Promise<RequestResult> {
  const command = createPidCommand(pids);
  const result = await channel.request(command, timeoutMs);
  if (result.outcome === 'noVehicle') throw new ObdError('noVehicle', `The bus is down at command=${command}.`);
  return result;
}

async function searchProtocol(channel: CommandChannel): Promise<string[]> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const result = await requestPids(channel, [BITMAP_PIDS[0]], PROTOCOL_SEARCH_TIMEOUT_MS);
    if (result.outcome === 'supportedPids') return result.pids;
    if (result.outcome === 'timeout') throw new ObdError('noResponse', 'The protocol search timed out.');
  }
  throw new ObdError('noVehicle', `No PID bitmap arrived in ${MAX_ATTEMPT_COUNT} attempts.`);
}

async function readPid(channel: CommandChannel, pid: string): Promise<{ pids?: string[]; values?: PidValues }> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const result = await requestPids(channel, [pid]);
    if (result.outcome === 'supportedPids' || result.outcome === 'values') return result;
    // A third timeout would end the connection because of one PID that the adapter never answers.
    if (result.outcome === 'timeout' && attemptIndex > 0) break;
  }
  return {};
}

async function readFuel(channel: CommandChannel, supportedPids: string[]): Promise<ReportedFuel | null> {
  // Older diesels lack the fuel type PID, but declare compression ignition in their monitor status.
  for (const { pid } of [PIDS.fuelType, PIDS.compressionIgnition]) {
    if (!supportedPids.includes(pid)) continue;
    const { values = {} } = await readPid(channel, pid);
    const reportedFuel = getReportedFuel(values);
    if (reportedFuel) return reportedFuel;
  }
  return null;
}

export async function discoverVehicle(channel: CommandChannel): Promise<VehicleDescription> {
  const supportedPids = await searchProtocol(channel);
  for (const bitmapPid of BITMAP_PIDS.slice(1)) {
    if (!supportedPids.includes(bitmapPid)) break;
    const { pids = [] } = await readPid(channel, bitmapPid);
    supportedPids.push(...pids);
  }
  const protocol = await channel.request(DESCRIBE_PROTOCOL_COMMAND);
  return {
    supportedPids,
    reportedFuel: await readFuel(channel, supportedPids),
    mayAcceptMultiPid: protocol.outcome !== 'protocol' || !SINGLE_PID_PROTOCOLS.includes(protocol.protocolNumber),
  };
}
