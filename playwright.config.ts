import { defineConfig } from "@playwright/test";

import { PHONE_CONTEXT } from "./test/browser/support/app-driver";
import { findChromium } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
