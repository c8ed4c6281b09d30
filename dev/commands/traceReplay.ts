import { parseArgs } from 'node:util';

import type { Trip } from '../../src/database/entities';
import { replayFile } from '../replay/replayFile';

const USAGE = 'Usage: npm run -s trace:replay -- [--auto-start] FILE...';
const USAGE_EXIT_CODE = 2;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function summarizeTrip(trip: Trip): Partial<Trip> {
  return {
    distanceM: roundToTenths(trip.distanceM),
    movingTimeS: trip.movingTimeS,
    durationS: trip.durationS,
    maxSpeedKmh: roundToTenths(trip.maxSpeedKmh),
    avgSpeedKmh: roundToTenths(trip.avgSpeedKmh),
    pointCount: trip.pointCount,
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'auto-start': { type: 'boolean', default: false } },
  });
  if (positionals.length === 0) throw new Error('No FILE was given.');
  for (const file of positionals) {
    const result = await replayFile(file, { autoStart: values['auto-start'] }).then(
      (trips) => ({ trips: trips.map(summarizeTrip) }),
      (error: unknown) => ({ error: getErrorMessage(error) }),
    );
    console.log(JSON.stringify({ file, ...result }));
  }
}

main().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = USAGE_EXIT_CODE;
});
