import type { ExportDependencies, Files, InputFile } from '../../src/services/export/files';

import { createMemoryInputFile, createMemoryOutputFile, type MemoryFile } from './memoryFiles';

/** The browser reads an object URL after the click that starts its download has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile({ name, bytes }: MemoryFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function createInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    open: async () =>
      createMemoryInputFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }).open(),
  };
}

const pickFiles: Files['pickFiles'] = ({ allowsMultiple }) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowsMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? [], createInputFile));
    input.oncancel = () => resolve([]);
    input.click();
  });

export interface BrowserExportDependencies extends ExportDependencies {
  /** Suspends the work at the `stepNumber`th step from now, so that its progress can be looked at. */
  suspendAtStep: (stepNumber: number) => void;
  resumeSteps: () => void;
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBrowserExportDependencies(): BrowserExportDependencies {
  let remainingStepCount = Infinity;
  let resumeStep: (() => void) | null = null;
  return {
    files: {
      pickFiles,
      createFile: (name) => createMemoryOutputFile(name, downloadFile),
      deleteTemporaryFiles: () => undefined,
    },
    yieldToEventLoop: () =>
      new Promise((resolve) => {
        remainingStepCount -= 1;
        if (remainingStepCount > 0) setTimeout(resolve, 0);
        else resumeStep = resolve;
      }),
    suspendAtStep(stepNumber) {
      remainingStepCount = stepNumber;
    },
    resumeSteps() {
      remainingStepCount = Infinity;
      resumeStep?.();
    },
  };
}
