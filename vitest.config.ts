import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts', 'test/**/*.test.ts'],
    // Each file starts its own server and database, so files can share a worker's loaded modules.
    isolate: false,
    // Tests often wait for PostgreSQL, so three workers are quicker than two even on two cores.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
