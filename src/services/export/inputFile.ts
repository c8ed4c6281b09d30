import type { FileReader, InputFile } from './files';
import { InputFileError } from './inputFileError';

/** Opens `file` for `read`, and closes it afterwards. */
export async function readInputFile<Result>(
  file: InputFile,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await file.open().catch((error: unknown) => {
    throw new InputFileError({ kind: 'unreadableFile' }, error);
  });
  try {
    if (reader.sizeBytes === 0) throw new InputFileError({ kind: 'emptyFile' });
    return await read(reader);
  } finally {
    reader.close();
  }
}

export interface FileChunk {
  bytes: Uint8Array;
  isLast: boolean;
  /** The fraction of the file that has been read, this chunk included. */
  fraction: number;
}

export function* readChunks(reader: FileReader, chunkSizeBytes: number): Generator<FileChunk> {
  let readByteCount = 0;
  while (readByteCount < reader.sizeBytes) {
    const bytes = reader.read(chunkSizeBytes);
    if (bytes.length === 0) throw new InputFileError({ kind: 'unreadableFile' });
    readByteCount += bytes.length;
    yield { bytes, isLast: readByteCount >= reader.sizeBytes, fraction: readByteCount / reader.sizeBytes };
  }
}
