import type { TimeSource } from '../../src/services/clock/clock';
import { createSimulatedAdapter, type SimulatedAdapter } from '../simulation/vehicle/simulatedAdapter';

/** An idling car, which is reached once `obd.connectAdapter` is called with any address. */
export function createFakeObdDependencies(timeSource: TimeSource): SimulatedAdapter['dependencies'] {
  return createSimulatedAdapter(timeSource, () => 0).dependencies;
}
