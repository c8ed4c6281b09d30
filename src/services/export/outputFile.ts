import type { FileFormat, Files, OutputFile } from './files';

export type ShareableFile = Pick<OutputFile, 'share'>;

export interface FileWriter {
  writeBytes: (bytes: Uint8Array) => void;
  /** Encodes `text` as UTF-8. */
  writeText: (text: string) => void;
}

const FILE_EXTENSIONS: Record<FileFormat, string> = { gpx: 'gpx', csv: 'csv', backup: 'waymeter' };

/** At 4 bytes per code point, this stays below the limit of 255 bytes per name. */
const MAX_BASE_NAME_LENGTH = 60;

/** Reserved by file systems or by URI syntax, which the file libraries use for paths. */
const RESERVED_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|%#^`[\]{}]+/gu;

export function createFileName(baseName: string, format: FileFormat): string {
  const codePoints = Array.from(baseName.replace(RESERVED_CHARACTERS, ' ').trim());
  return `${codePoints.slice(0, MAX_BASE_NAME_LENGTH).join('').trimEnd()}.${FILE_EXTENSIONS[format]}`;
}

/** Creates a file and fills it through `write`. When that fails or is cancelled, the partial file is deleted. */
export async function writeOutputFile(
  files: Files,
  baseName: string,
  format: FileFormat,
  write: (writer: FileWriter) => Promise<void>,
): Promise<ShareableFile> {
  const file = files.createFile(createFileName(baseName, format), format);
  const encoder = new TextEncoder();
  try {
    await write({ writeBytes: file.write, writeText: (text) => file.write(encoder.encode(text)) });
  } catch (error) {
    file.close();
    file.delete();
    throw error;
  }
  file.close();
  return file;
}
