import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { listFinishedTrips } from '../../../../dev/node/listFinishedTrips';
import { createTextFile } from '../../../../dev/simulation/sampleGpx';
import { createMemoryInputFile, type MemoryFile } from '../../../../dev/standins/memoryFiles';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import type { OperationOptions } from '../operation';
import type { ShareableFile } from '../outputFile';

export type Phone = Awaited<ReturnType<typeof startTestServices>>;

/** Starts the services as they are before onboarding: without a vehicle. */
export async function startEmptyPhone(dependencies = createNodeDependencies()) {
  const phone = await startTestServices(dependencies);
  await phone.services.database.write((transaction) => transaction.run('DELETE FROM vehicles'));
  await phone.services.vehicles.start();
  return phone;
}

export async function shareFile({ dependencies }: Phone, file: Promise<ShareableFile>): Promise<MemoryFile> {
  await (await file).share();
  return dependencies.export.sharedFiles.at(-1)!;
}

export function createBackup(phone: Phone) {
  return shareFile(phone, phone.services.export.exportBackup());
}

export function restoreBackup({ services }: Phone, file: MemoryFile, options?: OperationOptions) {
  return services.export.restoreBackup(createMemoryInputFile(file), options);
}

export function importFiles({ services }: Phone, files: MemoryFile[], options?: OperationOptions) {
  const vehicle = services.liveStore.getState().activeVehicle!;
  return services.export.importGpxFiles(files.map(createMemoryInputFile), vehicle, options);
}

export function importText(phone: Phone, text: string, options?: OperationOptions) {
  return importFiles(phone, [createTextFile('track.gpx', text)], options);
}

export function decodeText(file: MemoryFile) {
  return new TextDecoder().decode(file.bytes);
}

export function listTrips({ services }: Pick<Phone, 'services'>) {
  return listFinishedTrips(services.database);
}

/** Returns the settings and every row of every table, staged trips included. */
export async function readAllData({ services }: Phone) {
  const { database, settingsStore } = services;
  const tables = await database.getAll<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const data: Record<string, unknown> = { settings: settingsStore.getState() };
  for (const { name } of tables) data[name] = await database.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`);
  return data;
}

/** Returns options that cancel an operation when its progress reaches `fraction`. */
export function cancelAtFraction(fraction: number): OperationOptions {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (current) => current >= fraction && controller.abort() };
}
