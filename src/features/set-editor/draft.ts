import { pickCoordinate, type Coordinate } from "@/drill/coordinate";
import type { FbDirection, LrDirection, Reference, Side } from "@/drill/field";
import { compareLabels, formatLabel, parseLabel } from "@/drill/label";
import type { SetEntry } from "@/drill/set";

/** The form's raw values: numbers are unparsed text, and an unselected option is null. */
export interface Draft {
  readonly label: string;
  readonly counts: string;
  readonly side: Side;
  readonly yardLine: number | null;
  readonly lrSteps: string;
  readonly lrDir: LrDirection | null;
  readonly fbRef: Reference;
  readonly fbSteps: string;
  readonly fbDir: FbDirection | null;
  readonly note: string;
}

const DEFAULT_MOVE_COUNTS = 16;

export function createCoordinateDraft(coordinate: Coordinate) {
  return {
    ...pickCoordinate(coordinate),
    lrSteps: coordinate.lrDir === "on" ? "" : String(coordinate.lrSteps),
    fbSteps: coordinate.fbDir === "on" ? "" : String(coordinate.fbSteps),
  };
}

export function createDraftFromSet(set: SetEntry): Draft {
  const { counts, note } = set;
  return { label: formatLabel(set), counts: String(counts), ...createCoordinateDraft(set), note };
}

/** Returns the last of `sortedSets` before `labelText`, or the last set if the label is invalid. */
export function findPreviousSet(labelText: string, sortedSets: readonly SetEntry[]) {
  const label = parseLabel(labelText);
  return label ? sortedSets.findLast((set) => compareLabels(set, label) < 0) : sortedSets.at(-1);
}

export function getInheritedValues(
  previousSet: SetEntry | undefined,
): Pick<Draft, "counts" | "side" | "fbRef"> {
  if (!previousSet) return { counts: "0", side: "S1", fbRef: "frontHash" };
  const { counts, side, fbRef } = previousSet;
  return { counts: String(counts === 0 ? DEFAULT_MOVE_COUNTS : counts), side, fbRef };
}

/** `yardLine` is not inherited, so that a stale value cannot be saved by accident. */
export function createNewDraft(label: string, sortedSets: readonly SetEntry[]): Draft {
  return {
    label,
    ...getInheritedValues(findPreviousSet(label, sortedSets)),
    yardLine: null,
    lrSteps: "",
    lrDir: null,
    fbSteps: "",
    fbDir: null,
    note: "",
  };
}
