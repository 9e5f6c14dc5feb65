import type { Feature } from '../../platform/feature.ts';
import { purgeDiagnosticsJob } from './counters.ts';
import { registerDiagnosticRoutes } from './routes.ts';

export const diagnosticsFeature: Feature = {
  routes: [registerDiagnosticRoutes],
  recurringJobs: [purgeDiagnosticsJob],
};
