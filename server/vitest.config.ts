import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    setupFiles: ["test/support/setup.ts"],
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    // Each file has a database and a server of its own, so a worker can load the modules once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
