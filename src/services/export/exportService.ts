import type { Service, ServiceContext } from '../serviceContext';
import type { ExportDependencies } from './files';

export type { ExportDependencies };

export type ExportService = Service;

export function createExportService(_context: ServiceContext, dependencies: ExportDependencies): ExportService {
  return { start: async () => dependencies.files.deleteTemporaryFiles(), dispose: () => undefined };
}
