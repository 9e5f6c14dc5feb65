import type { Feature } from '../../platform/feature.ts';
import { applyImportJob } from './apply-import.ts';
import { registerExportRoutes } from './export-routes.ts';
import { registerImportRoutes } from './import-routes.ts';
import { purgeImportsJob } from './purge-imports.ts';

export const spreadsheetsFeature: Feature = {
  routes: [registerImportRoutes, registerExportRoutes],
  jobs: [applyImportJob],
  recurringJobs: [purgeImportsJob],
};
