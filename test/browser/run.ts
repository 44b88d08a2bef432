import { spawnSync } from "node:child_process";

import { findChromium } from "./support/chromium";

if (findChromium()) {
  const command = "npm run build:web && npm run build:demo && playwright test";
  process.exitCode = spawnSync(command, { shell: true, stdio: "inherit" }).status ?? 1;
} else {
  const separator = "!".repeat(78);
  const message = "BROWSER TESTS SKIPPED: no Chromium on PATH, and CHROMIUM_PATH is not set.";
  console.error(`\n${separator}\n${message}\n${separator}\n`);
  process.exitCode = process.env.CI ? 1 : 0;
}
