import type { InputFile, OutputFile } from '../../src/services/export/files';

export interface MemoryFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryInputFile({ name, bytes }: MemoryFile): InputFile {
  return {
    name,
    sizeBytes: bytes.length,
    async open() {
      let offset = 0;
      return {
        sizeBytes: bytes.length,
        read(maxByteCount) {
          const chunk = bytes.slice(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
  };
}

export function createMemoryOutputFile(name: string, onShare: (file: MemoryFile) => void): OutputFile {
  const chunks: Uint8Array[] = [];
  return {
    write: (bytes) => void chunks.push(bytes.slice()),
    close: () => undefined,
    share: async () => onShare({ name, bytes: concatenateChunks(chunks) }),
    delete: () => void chunks.splice(0),
  };
}
