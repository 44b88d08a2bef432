import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "../test/browser/support/chromium.ts";

// Android displays the central two thirds of an adaptive icon, and may apply a circular mask.
const ADAPTIVE_VIEW_BOX = "-256 -256 1536 1536";
const ROUNDED_CSS = "svg { border-radius: 22% }";

const IMAGES = [
  { name: "icon", size: 1024, isOpaque: true },
  {
    name: "adaptive-foreground",
    size: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    css: "#field { display: none }",
  },
  {
    name: "adaptive-background",
    size: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    css: "#mark { display: none }",
  },
  { name: "splash", size: 512, css: ROUNDED_CSS },
  { name: "favicon", size: 96, css: ROUNDED_CSS },
];

const source = readFileSync("assets/icon.svg", "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, isOpaque, viewBox, css = "" } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const svg = viewBox ? source.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`) : source;
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !isOpaque });
}
await browser.close();
