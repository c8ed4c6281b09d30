import { setImmediate } from 'node:timers/promises';

import type { ExportDependencies } from '../../src/services/export/files';
import { createMemoryInputFile, createMemoryOutputFile, type MemoryFile } from '../standins/memoryFiles';

export interface NodeExportDependencies extends ExportDependencies {
  /** What the simulated user chooses in the next document picker. Empty cancels it. */
  filesToPick: MemoryFile[];
  /** The files that reached the share sheet, oldest first. */
  sharedFiles: MemoryFile[];
}

export function createNodeExportDependencies(): NodeExportDependencies {
  const dependencies: NodeExportDependencies = {
    filesToPick: [],
    sharedFiles: [],
    files: {
      pickFiles: async () => dependencies.filesToPick.splice(0).map(createMemoryInputFile),
      createFile: (name) => createMemoryOutputFile(name, (file) => dependencies.sharedFiles.push(file)),
      deleteTemporaryFiles: () => undefined,
    },
    yieldToEventLoop: () => setImmediate(),
  };
  return dependencies;
}
