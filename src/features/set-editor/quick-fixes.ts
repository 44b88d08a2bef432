import type { Coordinate } from "@/drill/coordinate";
import { clampToField, convertTo45YardLine } from "@/drill/corrections";
import { formatCoordinateParts } from "@/drill/format";
import type { FieldNames } from "@/drill/settings";
import { joinWithDots } from "@/drill/text";

import { createCoordinateDraft, type Draft } from "./draft";

/** A button label, and the draft changes that make an invalid coordinate valid. */
export interface QuickFix {
  readonly label: string;
  readonly changes: Partial<Draft>;
}

export function getBeside50Fix(coordinate: Coordinate, names: FieldNames): QuickFix | null {
  const converted = convertTo45YardLine(coordinate);
  if (!converted) return null;
  const { yardLine, lrSteps, lrDir } = createCoordinateDraft(converted);
  return {
    label: `Use ${formatCoordinateParts(converted, names, "long").sideToSide}`,
    changes: { yardLine, lrSteps, lrDir },
  };
}

export function getOffFieldFix(
  coordinate: Coordinate,
  note: string,
  names: FieldNames,
): QuickFix | null {
  const clamped = clampToField(coordinate, names);
  if (!clamped) return null;
  let changes: Partial<Draft> = { note: joinWithDots(note.trim(), clamped.note) };
  if (clamped.coordinate.lrDir !== coordinate.lrDir) changes = { ...changes, lrDir: "on" };
  if (clamped.coordinate.fbDir !== coordinate.fbDir) changes = { ...changes, fbDir: "on" };
  return { label: "Use the nearest spot on the edge", changes };
}
