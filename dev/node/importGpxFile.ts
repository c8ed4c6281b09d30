import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { Services } from '../../src/services/createServices';
import { describeProblem } from '../../src/services/export/describeProblem';
import type { FileReader } from '../../src/services/export/files';
import { createFormatter } from '../../src/utils/formatter';

async function openFile(path: string): Promise<FileReader> {
  const descriptor = openSync(path, 'r');
  return {
    sizeBytes: fstatSync(descriptor).size,
    read(maxByteCount) {
      const buffer = new Uint8Array(maxByteCount);
      return buffer.subarray(0, readSync(descriptor, buffer));
    },
    close: () => closeSync(descriptor),
  };
}

/** Imports the file into the active vehicle. For a refused file, it rejects with the message that the app shows. */
export async function importGpxFile(services: Services, path: string): Promise<void> {
  const { liveStore, locale, settingsStore, translate } = services;
  const { activeVehicle } = liveStore.getState();
  if (!activeVehicle) throw new Error(`Cannot import path=${path}: there is no active vehicle.`);
  const file = { name: path, sizeBytes: null, open: () => openFile(path) };
  const { status, refusedFiles } = await services.export.importGpxFiles([file], activeVehicle);
  const [refusedFile] = refusedFiles;
  if (refusedFile) {
    const formatter = createFormatter(locale, settingsStore.getState(), translate);
    throw new Error(describeProblem(refusedFile.problem, translate, formatter));
  }
  if (status !== 'completed') throw new Error(`The import of path=${path} ended with status=${status}.`);
}
