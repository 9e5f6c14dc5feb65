import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

// A test file holds up to about 25 connections (two servers), and PostgreSQL allows 100 by default.
const MAX_WORKERS = 3;

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev/server,bench,scripts}/**/*.test.ts'],
    exclude: [...defaultExclude, 'dev/server/src/faults/**'],
    globalSetup: 'dev/server/src/testing/template-database.ts',
    setupFiles: ['vitest.setup.ts'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
    // Files share their worker's modules, so the server is imported once. Its state belongs to each server.
    isolate: false,
    // Generous, so that a loaded machine is slow rather than flaky.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
