import { defineConfig } from "@playwright/test";
import { chromiumPath } from "./dev/pdf/chromium";

const PORT = "8181";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "50%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: "tsx test/app/serve.ts",
    url: `http://127.0.0.1:${PORT}`,
    env: { PORT },
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
});
