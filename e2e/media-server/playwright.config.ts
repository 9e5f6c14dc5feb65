import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.ts';

/** `npm run test:live`. It needs `mediamtx` and `ffmpeg` on PATH, so `npm test` leaves it out. */
export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.live.ts',
  globalSetup: '../support/export-dev-app.ts',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
});
