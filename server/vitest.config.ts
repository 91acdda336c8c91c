import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: ['test/real-data/**'],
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
