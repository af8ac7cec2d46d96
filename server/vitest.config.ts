import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    setupFiles: 'test/setup.ts',
    // Each file gets its own server and database, so sharing loaded modules between files is safe.
    isolate: false,
    // A worker opens up to 25 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000, interval: 20}},
  },
});
