import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: '__tests__/support/buildServer.ts',
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
