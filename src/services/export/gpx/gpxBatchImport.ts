import type { Vehicle } from '../../../database/entities';
import type { ServiceContext } from '../../serviceContext';
import type { InputFile } from '../files';
import { InputFileError, type InputFileProblem } from '../inputFileError';
import { OperationCancelledError, type CompleteStep } from '../operation';

import { importGpxFile, type TrackCounts } from './gpxImport';

export interface ImportResult {
  /** `cancelled` and `failed` end the import early. The files completed before stay imported. */
  status: 'completed' | 'cancelled' | 'failed';
  counts: TrackCounts;
  refusedFiles: { fileName: string; problem: InputFileProblem }[];
}

/** Imports each file on its own, so that one bad file does not hold back the others. */
export async function importGpxFiles(
  context: ServiceContext,
  files: InputFile[],
  vehicle: Vehicle,
  completeStep: CompleteStep,
): Promise<ImportResult> {
  const counts: TrackCounts = { added: 0, existing: 0, short: 0, unusable: 0 };
  const result: ImportResult = { status: 'completed', counts, refusedFiles: [] };

  for (const [fileIndex, file] of files.entries()) {
    const completeFileStep: CompleteStep = (fraction) => completeStep((fileIndex + fraction) / files.length);
    try {
      await completeFileStep(0);
      const fileCounts = await importGpxFile(context, file, vehicle, completeFileStep);
      counts.added += fileCounts.added;
      counts.existing += fileCounts.existing;
      counts.short += fileCounts.short;
      counts.unusable += fileCounts.unusable;
    } catch (error) {
      if (error instanceof InputFileError) {
        result.refusedFiles.push({ fileName: file.name, problem: error.problem });
        continue;
      }
      result.status = error instanceof OperationCancelledError ? 'cancelled' : 'failed';
      if (result.status === 'failed') context.reportError(error);
      break;
    }
  }
  if (counts.added > 0) context.dataChanges.emit('trips');
  return result;
}
