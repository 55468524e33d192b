import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ["test/seed.ts"],
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{src,dev,test}/**/*.test.ts"],
          exclude: ["test/reference/**", "**/node_modules/**"],
        },
      },
      // Checks against public test sets and tools that are kept outside the repository.
      { extends: true, test: { name: "reference", include: ["test/reference/*.test.ts"] } },
    ],
  },
});
