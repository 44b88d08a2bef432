import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver } from "./app-driver";

export { expect };

/** Provides drivers for both builds, and fails a test on any console error or warning. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({ page }, runTest) => {
      const consoleErrors = [];
      page.on("pageerror", (error) => consoleErrors.push(String(error)));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) consoleErrors.push(message.text());
      });
      await runTest(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, runTest) => runTest(createAppDriver(page, process.env.APP_URL)),
  demoApp: ({ page }, runTest) => runTest(createAppDriver(page, process.env.DEMO_URL)),
});
