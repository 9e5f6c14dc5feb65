import { defineConfig } from 'vitest/config';
import rootConfig from './vitest.config.ts';

// Each kill waits for a server to start, which takes several times longer on a loaded machine.
const TIMEOUT_MS = 900_000;

export default defineConfig({
  test: {
    ...rootConfig.test,
    include: ['dev/server/src/faults/*.test.ts'],
    exclude: [],
    fileParallelism: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
