import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportDependencies, FileFormat, FileReader, Files, OutputFile } from '../services/export/files';

const INPUT_DIRECTORY_NAME = 'import';
const OUTPUT_DIRECTORY_NAME = 'export';
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Android selects the receiving apps by MIME type; iOS by the file name's extension. */
const SHARING_OPTIONS: Record<FileFormat, SharingOptions> = {
  gpx: { mimeType: 'application/gpx+xml' },
  csv: { mimeType: 'text/csv' },
  backup: { mimeType: 'application/octet-stream' },
};

/** Reads a copy, because an Android document provider may serve a pipe, which has no size and which a handle cannot read. */
async function openAsset(asset: DocumentPickerAsset): Promise<FileReader> {
  const directory = new Directory(Paths.cache, INPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, 'input');
  await new File(asset.uri).copy(copy, { overwrite: true });
  const handle = copy.open(FileMode.ReadOnly);
  return {
    sizeBytes: copy.size,
    read: (maxByteCount) => handle.readBytes(maxByteCount),
    close() {
      handle.close();
      copy.delete();
    },
  };
}

const pickFiles: Files['pickFiles'] = async ({ allowsMultiple }) => {
  const result = await getDocumentAsync({
    // Document providers report no consistent type for GPX or backup files, so a filter would disable them.
    type: '*/*',
    multiple: allowsMultiple,
    // iOS returns a file that the system may delete at any time. Android would copy on its main thread, at any size.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return (result.assets ?? []).map((asset) => ({
    name: asset.name,
    sizeBytes: asset.size ?? null,
    open: () => openAsset(asset),
  }));
};

function createFile(name: string, format: FileFormat): OutputFile {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
    share: () => shareAsync(file.uri, SHARING_OPTIONS[format]),
    delete: () => file.delete(),
  };
}

function deleteTemporaryFiles(): void {
  for (const name of [INPUT_DIRECTORY_NAME, OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function createDeviceExportDependencies(): ExportDependencies {
  return {
    files: { pickFiles, createFile, deleteTemporaryFiles },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
