import { median } from 'd3-array';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';

import { MS_PER_MINUTE } from '../../src/constants/units';
import type { Trip } from '../../src/database/entities';
import type { Services } from '../../src/services/createServices';
import type { LocationFix } from '../../src/services/gps/locationSource';
import { createNodeDependencies, type NodeDependencies } from '../node/createNodeDependencies';
import { importGpxFile } from '../node/importGpxFile';
import { listFinishedTrips } from '../node/listFinishedTrips';
import { startNodeServices } from '../node/startNodeServices';
import type { SimulatedTime } from '../standins/simulatedTime';

import { parseTraceCsv } from './traceCsv';

/** Longer than any of the app's deadlines. The rest of a gap, which can be years, passes without timers. */
const MAX_TIMED_GAP_MS = 60 * MS_PER_MINUTE;

export interface ReplayOptions {
  autoStart: boolean;
}

async function advanceOverGap(timeSource: SimulatedTime, gapMs: number): Promise<void> {
  await timeSource.advanceTime(Math.min(gapMs, MAX_TIMED_GAP_MS));
  if (gapMs <= MAX_TIMED_GAP_MS) return;
  timeSource.setTimersFrozen(true);
  await timeSource.advanceTime(gapMs - MAX_TIMED_GAP_MS);
  timeSource.setTimersFrozen(false);
}

/** Returns the median timestamp of a row and its neighbors, so that one wrong timestamp does not move the clock. */
function getArrivalTimeMs(fixes: LocationFix[], fix: LocationFix, index: number): number {
  const neighborhood = [fixes[index - 1] ?? fix, fix, fixes[index + 1] ?? fix];
  return median(neighborhood, ({ timeMs }) => timeMs) ?? fix.timeMs;
}

async function replayFixes(services: Services, dependencies: NodeDependencies, fixes: LocationFix[]): Promise<void> {
  let lastArrivalTimeMs = dependencies.timeSource.getTimeMs();
  for (const [index, fix] of fixes.entries()) {
    const arrivalTimeMs = getArrivalTimeMs(fixes, fix, index);
    await advanceOverGap(dependencies.timeSource, Math.max(0, arrivalTimeMs - lastArrivalTimeMs));
    lastArrivalTimeMs = arrivalTimeMs;
    await dependencies.recording.locationSource.emitFixes([fix]);
  }
  if (services.liveStore.getState().trip) await services.recording.stopTrip();
}

async function collectTrips(
  dependencies: NodeDependencies,
  run: (services: Services) => Promise<void>,
): Promise<Trip[]> {
  const services = await startNodeServices(dependencies);
  try {
    await run(services);
    return await listFinishedTrips(services.database);
  } finally {
    await services.dispose();
  }
}

/** Runs a CSV trace through the recorder, or a GPX file through the importer, and returns the saved trips. */
export async function replayFile(path: string, { autoStart }: ReplayOptions): Promise<Trip[]> {
  if (extname(path).toLowerCase() === '.gpx') {
    return collectTrips(createNodeDependencies(), (services) => importGpxFile(services, path));
  }
  const fixes = parseTraceCsv(readFileSync(path, 'utf8'));
  const dependencies = createNodeDependencies({ startTimeMs: fixes[0]?.timeMs });
  return collectTrips(dependencies, async (services) => {
    if (autoStart) services.settingsStore.setState({ autoStart });
    else await services.recording.startTrip();
    await replayFixes(services, dependencies, fixes);
  });
}
