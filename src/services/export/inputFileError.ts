/** Why a file that the user chose is refused. Each kind has a message in the catalog. */
export type InputFileProblem =
  | {
      kind:
        | 'emptyFile'
        | 'unreadableFile'
        | 'foreignBackup'
        | 'damagedBackup'
        | 'newerBackup'
        | 'oversizedGpx'
        | 'notUtf8'
        | 'notGpx'
        | 'noTracks'
        | 'routesOnly'
        | 'waypointsOnly'
        | 'untimedTracks'
        | 'shortTracks';
    }
  | { kind: 'malformedXml'; lineNumber: number }
  | { kind: 'invalidTime' | 'invalidCoordinate'; lineNumber: number; value: string };

export class InputFileError extends Error {
  readonly problem: InputFileProblem;

  constructor(problem: InputFileProblem, cause?: unknown) {
    super(`The input file was refused: ${JSON.stringify(problem)}.`, { cause });
    this.name = 'InputFileError';
    this.problem = problem;
  }
}
