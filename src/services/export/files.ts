export type FileFormat = 'gpx' | 'csv' | 'backup';

/** A file that the user chose. It can be opened more than once. */
export interface InputFile {
  name: string;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  open: () => Promise<FileReader>;
}

export interface FileReader {
  sizeBytes: number;
  /** Returns the next bytes, at most `maxByteCount`, and an empty array at the end of the file. */
  read: (maxByteCount: number) => Uint8Array;
  close: () => void;
}

/** A temporary file. It is written, then closed, then shared or deleted. */
export interface OutputFile {
  write: (bytes: Uint8Array) => void;
  close: () => void;
  /** Opens the system share sheet, and resolves when it closes. */
  share: () => Promise<void>;
  delete: () => void;
}

export interface Files {
  /** Opens the system document picker. The result is empty when the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<InputFile[]>;
  createFile: (name: string, format: FileFormat) => OutputFile;
  deleteTemporaryFiles: () => void;
}

export interface ExportDependencies {
  files: Files;
  /** Resolves after pending touches, frames and location events have been handled. */
  yieldToEventLoop: () => Promise<void>;
}
