import type { TFunction } from 'i18next';

import { MIN_TRIP_DISTANCE_M } from '../../constants/trips';
import { joinQuantity, type Formatter } from '../../utils/formatter';

import { MAX_GPX_SIZE_MB } from './gpx/gpxImport';
import type { InputFileProblem } from './inputFileError';

/** Returns the message that tells the user why a file was refused. */
export function describeProblem(problem: InputFileProblem, translate: TFunction, formatter: Formatter): string {
  if ('value' in problem) return translate(`data.problems.${problem.kind}`, problem);
  if (problem.kind === 'malformedXml') return translate('data.problems.malformedXml', problem);
  return translate(`data.problems.${problem.kind}`, {
    maxSizeMb: MAX_GPX_SIZE_MB,
    minDistance: joinQuantity(formatter.formatLength(MIN_TRIP_DISTANCE_M)),
  });
}
