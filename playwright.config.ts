import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8099;

export default defineConfig({
  outputDir: "output/playwright",
  fullyParallel: true,
  workers: "50%",
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 25_000,
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? "chromium") },
  },
  projects: [
    { name: "browser", testDir: "tests/browser" },
    { name: "screenshots", testDir: "scripts/screenshots", testMatch: "captureScreenshots.ts" },
  ],
  webServer: {
    command: `expo export dev --platform web && expo serve dev/dist --port ${PORT}`,
    env: { EXPO_OFFLINE: "1" },
    port: PORT,
    timeout: 600_000,
  },
});
