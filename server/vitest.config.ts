import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@domain": fileURLToPath(new URL("../domain", import.meta.url)) } },
  test: {
    include: ["test/**/*.test.{ts,tsx}"],
    globalSetup: "test/support/globalSetup.ts",
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
