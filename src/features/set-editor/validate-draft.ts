import {
  BESIDE_50_MESSAGE,
  validateFrontToBack,
  validateSideToSide,
  type Coordinate,
} from "@/drill/coordinate";
import { compareLabels, formatDuplicateLabelError, parseLabel, type Label } from "@/drill/label";
import { parseNumber } from "@/drill/numbers";
import { setEntrySchema, type SetEntry } from "@/drill/set";
import { getFieldErrors } from "@/drill/validation-errors";

import type { Draft } from "./draft";

type ErrorField = "label" | "counts" | "lrSteps" | "yardLine" | "fbSteps" | "note";
export type DraftErrors = Readonly<Partial<Record<ErrorField, string | null>>>;

interface DraftValidation {
  /** For the preview, so it is set even if invalid. Steps without a direction have no effect. */
  readonly coordinate: Coordinate;
  readonly hasSideToSide: boolean;
  readonly hasFrontToBack: boolean;
  readonly errors: DraftErrors;
  /** Null if there is any error. */
  readonly entry: SetEntry | null;
}

/** An out-of-range sentinel for unparsable text, so that it gets the field's range error. */
const INVALID_STEPS = -1;

function parseOffset<D extends string>(text: string, direction: D | null, directionNames: string) {
  const isEmpty = text.trim() === "";
  const steps = isEmpty ? 0 : (parseNumber(text) ?? INVALID_STEPS);
  const hasDirection = direction !== null && direction !== "on";

  let missingValueError: string | null = null;
  if (isEmpty && hasDirection) missingValueError = "Enter the steps, or choose On.";
  if (steps > 0 && !hasDirection) missingValueError = `Choose ${directionNames}.`;
  return {
    steps,
    direction: hasDirection && steps !== 0 ? direction : ("on" as const),
    missingValueError,
    isComplete: !missingValueError && steps !== INVALID_STEPS,
  };
}

export function validateDraft(draft: Draft, otherSets: readonly Label[]): DraftValidation {
  const label = parseLabel(draft.label);
  const lrOffset = parseOffset(draft.lrSteps, draft.lrDir, "Inside or Outside");
  const fbOffset = parseOffset(draft.fbSteps, draft.fbDir, "In front or Behind");
  const coordinate: Coordinate = {
    side: draft.side,
    // With no yard line selected, steps are validated against the 45, which has the widest range.
    yardLine: draft.yardLine ?? 45,
    lrSteps: lrOffset.steps,
    lrDir: lrOffset.direction,
    fbRef: draft.fbRef,
    fbSteps: fbOffset.steps,
    fbDir: fbOffset.direction,
  };

  const counts = parseNumber(draft.counts);
  const note = draft.note.trim();
  const result = setEntrySchema.safeParse({ ...label, counts, ...coordinate, note });
  const schemaErrors = getFieldErrors(result.error);
  const isDuplicate = label && otherSets.some((other) => compareLabels(other, label) === 0);
  const lrError = lrOffset.missingValueError ?? validateSideToSide(coordinate);
  const beside50Error = lrError === BESIDE_50_MESSAGE ? lrError : null;

  const errors = {
    label: isDuplicate ? formatDuplicateLabelError(label) : schemaErrors.number,
    counts: schemaErrors.counts,
    lrSteps: beside50Error ? null : lrError,
    yardLine: draft.yardLine === null ? "Choose a yard line." : beside50Error,
    fbSteps: fbOffset.missingValueError ?? validateFrontToBack(coordinate),
    note: schemaErrors.note,
  };
  const isValid = result.success && !Object.values(errors).some(Boolean);
  return {
    coordinate,
    hasSideToSide: draft.yardLine !== null && lrOffset.isComplete,
    hasFrontToBack: fbOffset.isComplete,
    errors,
    entry: isValid ? result.data : null,
  };
}
