import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev/server}/**/*.test.ts'],
    // Generous, so that a loaded machine is slow rather than flaky.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
