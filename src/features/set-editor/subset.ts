import {
  compareLabels,
  findNextNumberLabel,
  findNextSubsetLabel,
  parseLabel,
  type Label,
} from "@/drill/label";
import type { SetEntry } from "@/drill/set";

import { findPreviousSet } from "./draft";

/**
 * Returns the label that the Subset button switches `labelText` to. It continues from
 * `lastSavedSet` if `labelText` was generated from that set, and else from the previous set.
 */
export function getToggledLabel(
  labelText: string,
  sets: readonly SetEntry[],
  lastSavedSet: Label | null,
): Label | null {
  const label = parseLabel(labelText);
  const isGenerated = label && lastSavedSet && isNextLabel(label, lastSavedSet, sets);
  const baseLabel = isGenerated ? lastSavedSet : findPreviousSet(labelText, sets);
  if (!baseLabel) return null;
  if (label?.suffix) return findNextNumberLabel(baseLabel, sets);
  return findNextSubsetLabel(baseLabel, sets);
}

function isNextLabel(label: Label, baseLabel: Label, sets: readonly Label[]): boolean {
  const nextLabels = [findNextNumberLabel(baseLabel, sets), findNextSubsetLabel(baseLabel, sets)];
  return nextLabels.some((nextLabel) => nextLabel && compareLabels(nextLabel, label) === 0);
}
