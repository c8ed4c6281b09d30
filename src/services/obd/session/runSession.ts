import type { Clock } from '../../clock/clock';
import type { VehicleCapabilities } from '../engine/fuelRate';
import { createPidCommand, PID_NAMES, PIDS, type PidName, type PidValues } from '../protocol/pids';

import type { CommandChannel, RequestResult } from './commandChannel';
import { discoverVehicle, type VehicleDescription } from './discoverVehicle';
import { initializeAdapter } from './initializeAdapter';
import { AdapterResetError, ObdError } from './obdError';
import { requestPids, resynchronizeChannel } from './pidRequests';
import { createPollSchedule } from './pollSchedule';
import { createRequestPacer } from './requestPacer';

const MAX_CONSECUTIVE_RESET_COUNT = 3;

export type SessionEvent =
  | { type: 'initialising' }
  /** The device has answered as an ELM327. The vehicle may still be off. */
  | { type: 'identified' }
  | { type: 'discovered'; supportedPids: string[] }
  /** `refusedNames` have no current value. */
  | { type: 'reply'; values: PidValues; refusedNames: PidName[]; capabilities: VehicleCapabilities };

/** Outlives a connection. */
interface AdapterQuirks {
  /** Some clones restart or drop the link on a multi-PID request; another probe would do the same. */
  failsOnMultiPid: boolean;
}

export interface SessionOptions {
  channel: CommandChannel;
  clock: Clock;
  quirks: AdapterQuirks;
  selectPolledNames: (capabilities: VehicleCapabilities) => PidName[];
  onEvent: (event: SessionEvent) => void;
}

/** After a corrupt reply the adapter is in step, and the vehicle has shown that it is answering. */
function needsResynchronization({ outcome }: RequestResult): boolean {
  return outcome !== 'values' && outcome !== 'malformed' && outcome !== 'adapterError';
}

async function pollVehicle(options: SessionOptions, vehicle: VehicleDescription, onValues: () => void): Promise<never> {
  const { channel, clock, quirks, selectPolledNames, onEvent } = options;
  const schedule = createPollSchedule(
    vehicle.mayAcceptMultiPid && !quirks.failsOnMultiPid ? 'untested' : 'unsupported',
  );
  const waitUntilDue = createRequestPacer(clock);
  const supportedNames = PID_NAMES.filter((name) => vehicle.supportedPids.includes(PIDS[name].pid));

  function getCapabilities(): VehicleCapabilities {
    return {
      availableNames: supportedNames.filter((name) => !schedule.isSuspended(name)),
      reportedFuel: vehicle.reportedFuel,
    };
  }

  async function pollPids(names: PidName[], isProbe: boolean): Promise<void> {
    const pids = names.map((name) => PIDS[name].pid);
    // A bus error in reply to the probe may be the clone's own fault. The resynchronization tells the two apart.
    const result = await (isProbe ? channel.request(createPidCommand(pids)) : requestPids(channel, pids));
    const refusedNames = schedule.recordResult(names, result, clock.getMonotonicTimeMs());
    if (result.outcome === 'values') onValues();
    const values = result.outcome === 'values' ? result.values : {};
    onEvent({ type: 'reply', values, refusedNames, capabilities: getCapabilities() });
    if (needsResynchronization(result)) await resynchronizeChannel(channel, waitUntilDue);
  }

  for (;;) {
    await waitUntilDue();
    const polledNames = selectPolledNames(getCapabilities());
    if (polledNames.length === 0) throw new ObdError('noVehicle', 'The vehicle answers none of the polled PIDs.');
    const names = schedule.selectRequest(polledNames, clock.getMonotonicTimeMs());
    const isProbe = names.length > 1 && schedule.getMultiPidSupport() === 'untested';
    try {
      await pollPids(names, isProbe);
    } catch (error) {
      if (isProbe && !(error instanceof ObdError && error.failure === 'noVehicle')) quirks.failsOnMultiPid = true;
      throw error;
    }
  }
}

/** Initializes the adapter and polls the vehicle, again after each reset. It ends only by rejecting, with ObdError. */
export async function runSession(options: SessionOptions): Promise<never> {
  const { channel, onEvent } = options;
  let resetCount = 0;
  while (resetCount < MAX_CONSECUTIVE_RESET_COUNT) {
    try {
      onEvent({ type: 'initialising' });
      await initializeAdapter(channel);
      onEvent({ type: 'identified' });
      const vehicle = await discoverVehicle(channel, createRequestPacer(options.clock));
      onEvent({ type: 'discovered', supportedPids: vehicle.supportedPids });
      await pollVehicle(options, vehicle, () => (resetCount = 0));
    } catch (error) {
      if (!(error instanceof AdapterResetError)) throw error;
      resetCount += 1;
    }
  }
  throw new ObdError('noResponse', `The adapter reset itself ${resetCount} times without delivering a value.`);
}
