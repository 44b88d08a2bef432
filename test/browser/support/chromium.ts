import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome", "chrome.exe"];

/** Returns CHROMIUM_PATH if it is set, else the first Chromium executable on PATH, if any. */
export function findChromium() {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}
