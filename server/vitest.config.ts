import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 120_000,
    // Vitest's default is one worker on two cores. The cap bounds the database connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: ['test/real-data/**'],
          // Each file has its own database and no module holds state, so a worker imports the server once.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'real-data',
          include: ['test/real-data/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
