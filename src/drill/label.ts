import { MAX_SET_NUMBER } from "./limits";

export interface Label {
  readonly number: number;
  readonly suffix: string;
}

export const INVALID_LABEL_MESSAGE = `Use a number up to ${MAX_SET_NUMBER} and at most one letter, such as 4 or 4a.`;

const SUFFIXES = [..."abcdefghijklmnopqrstuvwxyz"];

export function parseLabel(text: string): Label | null {
  const match = /^(\d{1,3})([a-z]?)$/i.exec(text.trim());
  if (!match) return null;
  const [, digits, suffix = ""] = match;
  return { number: Number(digits), suffix: suffix.toLowerCase() };
}

export function formatLabel({ number, suffix }: Label): string {
  return `${number}${suffix}`;
}

export function formatDuplicateLabelError(label: Label): string {
  return `Set ${formatLabel(label)} is already in this song.`;
}

/** Orders by `number`, then by `suffix` with the empty suffix first: 4, 4a, 4b, 5. */
export function compareLabels(a: Label, b: Label): number {
  if (a.number !== b.number) return a.number - b.number;
  if (a.suffix === b.suffix) return 0;
  return a.suffix < b.suffix ? -1 : 1;
}

export function sortByLabel<T extends Label>(sets: readonly T[]): T[] {
  return [...sets].sort(compareLabels);
}

export function findDuplicateLabel(labels: readonly Label[]): Label | null {
  const seenLabels = new Set<string>();
  for (const label of labels) {
    const labelText = formatLabel(label);
    if (seenLabels.has(labelText)) return label;
    seenLabels.add(labelText);
  }
  return null;
}

/** Returns the first unused unsuffixed label after `label`, or null past `MAX_SET_NUMBER`. */
export function findNextNumberLabel(label: Label, usedLabels: readonly Label[]): Label | null {
  const usedNumbers = new Set(usedLabels.filter((used) => !used.suffix).map((used) => used.number));
  let number = label.number + 1;
  while (usedNumbers.has(number)) number++;
  return number <= MAX_SET_NUMBER ? { number, suffix: "" } : null;
}

/** Returns the first unused label after `label` with the same number, or null past suffix z. */
export function findNextSubsetLabel(label: Label, usedLabels: readonly Label[]): Label | null {
  const usedSuffixes = usedLabels
    .filter((used) => used.number === label.number)
    .map((used) => used.suffix);
  const suffix = SUFFIXES.find((letter) => letter > label.suffix && !usedSuffixes.includes(letter));
  return suffix ? { number: label.number, suffix } : null;
}
