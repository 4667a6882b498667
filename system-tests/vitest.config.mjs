import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["system-tests/*.test.ts"],
    globalSetup: "apps/api/test/global-setup.ts",
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
