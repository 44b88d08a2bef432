import { clamp } from "@/drill/numbers";

export const LABEL_WIDTH = 76;
export const COUNTS_WIDTH = 94;
export const STEPS_WIDTH = 104;

/** Ordered by descending frequency in real drill. */
const COUNT_PRESETS = [16, 8, 12, 10, 24, 6, 4, 32];
const CHIP_WIDTH = 44;
const CHIP_GAP = 4;

/** Returns the presets that fit in `rowWidth` beside the label and counts inputs, ascending. */
export function getCountPresets(rowWidth: number, textScale: number): number[] {
  const availableWidth = rowWidth - (LABEL_WIDTH + COUNTS_WIDTH) * textScale - CHIP_GAP;
  const chipCount = Math.max(0, Math.floor(availableWidth / (CHIP_WIDTH + CHIP_GAP)));
  return COUNT_PRESETS.slice(0, chipCount).sort((a, b) => a - b);
}

/** Combined height of the header, the form without its note input, and the footer. */
const CONTROLS_HEIGHT = 628;
const NOTE_INPUT_HEIGHT = 54;

/** Portrait only. The preview gets the height that the controls leave, so it shrinks first. */
export function getPreviewHeight(screenHeight: number): number {
  const availableHeight = screenHeight - CONTROLS_HEIGHT;
  const maxHeight = clamp(availableHeight - NOTE_INPUT_HEIGHT, 110, 560);
  return clamp(availableHeight, 88, maxHeight);
}
