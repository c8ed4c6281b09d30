import CRC32 from 'crc-32';
import { Gunzip } from 'fflate';
import type { z } from 'zod';

import type { FileReader } from '../files';
import { readChunks } from '../inputFile';
import { InputFileError } from '../inputFileError';

import { BACKUP_VERSION, headerSchema, signatureSchema, type BackupHeader } from './backupSchema';

const CHUNK_SIZE_BYTES = 16 * 1024;
const GZIP_MAGIC_BYTES = [0x1f, 0x8b];
/** The CRC-32 of the content, then its length. */
const GZIP_TRAILER_SIZE_BYTES = 8;
/** Far above any real record. It bounds the memory that a foreign file can take. */
const MAX_LINE_LENGTH = 4 * 1024 * 1024;

export interface BackupReader {
  header: BackupHeader;
  /** Throws when the next record is missing or does not match `schema`. */
  readRecord: <Value>(schema: z.ZodType<Value>) => Value;
  /** Throws when a record remains or the checksum is wrong. Until it returns, no record can be trusted. */
  verifyEnd: () => void;
  getReadFraction: () => number;
}

interface Line {
  text: string;
  fraction: number;
}

function createDamageError(cause: unknown): InputFileError {
  return new InputFileError({ kind: 'damagedBackup' }, cause);
}

/** Decompresses the file on demand. fflate ignores the gzip checksum, so it is verified here, after the last line. */
function* readLines(reader: FileReader): Generator<Line, undefined> {
  const decoder = new TextDecoder();
  let pendingText = '';
  let checksum = 0;
  let trailer: number[] = [];
  const gunzip = new Gunzip((bytes) => {
    checksum = CRC32.buf(bytes, checksum);
    pendingText += decoder.decode(bytes, { stream: true });
  });

  for (const { bytes, isLast, fraction } of readChunks(reader, CHUNK_SIZE_BYTES)) {
    const isFirst = trailer.length === 0;
    if (isFirst && GZIP_MAGIC_BYTES.some((byte, index) => bytes[index] !== byte)) {
      throw new InputFileError({ kind: 'foreignBackup' });
    }
    trailer = [...trailer, ...bytes.subarray(-GZIP_TRAILER_SIZE_BYTES)].slice(-GZIP_TRAILER_SIZE_BYTES);
    try {
      gunzip.push(bytes, isLast);
    } catch (error) {
      throw createDamageError(error);
    }
    const lines = pendingText.split('\n');
    pendingText = lines.pop() ?? '';
    for (const text of lines) yield { text, fraction };
    if (pendingText.length > MAX_LINE_LENGTH) throw new InputFileError({ kind: 'foreignBackup' });
  }

  const hasTrailer = trailer.length === GZIP_TRAILER_SIZE_BYTES;
  if (!hasTrailer || new DataView(Uint8Array.from(trailer).buffer).getInt32(0, true) !== checksum) {
    throw createDamageError(`The content's CRC-32, ${checksum}, differs from the gzip trailer.`);
  }
}

function parseLine<Value>(
  line: Line | undefined,
  schema: z.ZodType<Value>,
  problemKind: 'foreignBackup' | 'damagedBackup',
): Value {
  try {
    return schema.parse(JSON.parse(line?.text ?? ''));
  } catch (error) {
    throw new InputFileError({ kind: problemKind }, error);
  }
}

/** Reads the header at once, and throws an `InputFileError` for a foreign, newer or damaged one. */
export function createBackupReader(reader: FileReader): BackupReader {
  const lines = readLines(reader);
  let line = lines.next().value;
  const { version } = parseLine(line, signatureSchema, 'foreignBackup');
  if (version > BACKUP_VERSION) throw new InputFileError({ kind: 'newerBackup' });
  return {
    header: parseLine(line, headerSchema, 'damagedBackup'),
    readRecord(schema) {
      line = lines.next().value;
      return parseLine(line, schema, 'damagedBackup');
    },
    verifyEnd() {
      if (!lines.next().done) throw createDamageError('A record follows the last trip.');
    },
    getReadFraction: () => line?.fraction ?? 1,
  };
}
