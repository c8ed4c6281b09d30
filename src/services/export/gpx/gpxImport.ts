import type { Vehicle } from '../../../database/entities';
import { publishStagedTrips } from '../../../database/importRepository';
import type { ServiceContext } from '../../serviceContext';
import type { FileReader, InputFile } from '../files';
import { readChunks, readInputFile } from '../inputFile';
import { InputFileError, type InputFileProblem } from '../inputFileError';
import type { CompleteStep } from '../operation';
import { runStaged } from '../stagedTrips';

import { readTrackDetails, readTrackPoint } from './gpxFields';
import { createGpxParser } from './gpxParser';
import { createTrackImporter, type TrackOutcome } from './trackImporter';

/** More than 100 hours of one point per second, with engine readings. */
export const MAX_GPX_SIZE_MB = 200;

const BYTES_PER_MB = 1_000_000;
const CHUNK_SIZE_BYTES = 32 * 1024;

/** The number of tracks with each outcome. Tracks without points are not counted. */
export type TrackCounts = Record<Exclude<TrackOutcome['status'], 'empty'>, number>;

interface FileContent {
  counts: TrackCounts;
  firstProblem: InputFileProblem | null;
  hasRoutes: boolean;
  hasWaypoints: boolean;
}

function assertSizeLimit(sizeBytes: number | null): void {
  if ((sizeBytes ?? 0) > MAX_GPX_SIZE_MB * BYTES_PER_MB) throw new InputFileError({ kind: 'oversizedGpx' });
}

function explainMissingTrips({ counts, firstProblem, hasRoutes, hasWaypoints }: FileContent): InputFileProblem {
  if (firstProblem) return firstProblem;
  if (counts.short > 0) return { kind: 'shortTracks' };
  if (hasRoutes) return { kind: 'routesOnly' };
  return { kind: hasWaypoints ? 'waypointsOnly' : 'noTracks' };
}

async function stageTracks(
  context: ServiceContext,
  reader: FileReader,
  vehicle: Vehicle,
  completeStep: CompleteStep,
): Promise<FileContent> {
  const parser = createGpxParser();
  const counts: TrackCounts = { added: 0, existing: 0, short: 0, unusable: 0 };
  const content: FileContent = { counts, firstProblem: null, hasRoutes: false, hasWaypoints: false };
  let track = createTrackImporter(context, vehicle);

  for (const { bytes, isLast, fraction } of readChunks(reader, CHUNK_SIZE_BYTES)) {
    for (const event of parser.parseChunk(bytes, isLast)) {
      switch (event.kind) {
        case 'point':
          track.addPoint(readTrackPoint(event.point));
          break;
        case 'segmentEnd':
          track.endSegment();
          break;
        case 'trackEnd': {
          const outcome = await track.finishTrack(readTrackDetails(event.fields));
          if (outcome.status !== 'empty') counts[outcome.status] += 1;
          if (outcome.status === 'unusable') content.firstProblem ??= outcome.problem;
          track = createTrackImporter(context, vehicle);
          break;
        }
        case 'route':
          content.hasRoutes = true;
          break;
        case 'waypoint':
          content.hasWaypoints = true;
      }
    }
    await track.flushPoints();
    await completeStep(fraction);
  }
  return content;
}

/** Adds the file's new tracks to `vehicle`, or nothing at all. Throws an `InputFileError` when no track is usable. */
export async function importGpxFile(
  context: ServiceContext,
  file: InputFile,
  vehicle: Vehicle,
  completeStep: CompleteStep,
): Promise<TrackCounts> {
  // Checked before the file is opened, which copies it, and again because the reported size can be missing.
  assertSizeLimit(file.sizeBytes);
  return runStaged(context, async () => {
    const content = await readInputFile(file, (reader) => {
      assertSizeLimit(reader.sizeBytes);
      return stageTracks(context, reader, vehicle, completeStep);
    });
    if (content.counts.added + content.counts.existing === 0) throw new InputFileError(explainMissingTrips(content));
    await context.database.write(publishStagedTrips);
    return content.counts;
  });
}
