import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["system-tests/*.test.ts"],
    globalSetup: "apps/api/test/global-setup.ts",
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: "true" },
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
