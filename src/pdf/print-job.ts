import type { Adjacent } from "@/diagram/markers";
import { formatLongCoordinate, formatOffsetFrom50, formatShortCoordinate } from "@/drill/format";
import { formatLabel } from "@/drill/label";
import { createMove, formatStepSize, getHalfwayCoordinate } from "@/drill/move";
import type { SetEntry } from "@/drill/set";
import type { FieldSettings } from "@/drill/settings";
import { joinWithDots } from "@/drill/text";

export interface PrintOptions {
  readonly hasDiagrams: boolean;
  readonly showHalfway: boolean;
  readonly marcherView: boolean;
}

export interface PrintJob extends PrintOptions {
  readonly title: string;
  readonly sets: readonly SetEntry[];
  readonly settings: FieldSettings;
}

/** The formatted text of a set, shared by the list and the cards. */
export interface PrintableSet extends Adjacent<SetEntry> {
  readonly label: string;
  readonly counts: string;
  readonly sideToSide: string;
  readonly frontToBack: string;
  readonly stepSize: string;
  readonly halfway: string;
  readonly note: string;
}

export function buildPrintableSets({ sets, settings, showHalfway }: PrintJob): PrintableSet[] {
  return sets.map((current, index) => {
    const previous = sets[index - 1];
    const move = previous && createMove(previous, current, settings.hashType);
    const halfway = move && showHalfway ? getHalfwayCoordinate(move) : null;
    const [sideToSide, frontToBack] = formatLongCoordinate(current, settings);
    return {
      previous,
      current,
      next: sets[index + 1],
      label: formatLabel(current),
      counts: String(current.counts),
      sideToSide,
      frontToBack,
      stepSize: (move && formatStepSize(move)) ?? "",
      halfway: halfway ? formatShortCoordinate(halfway, settings) : "",
      note: joinWithDots(formatOffsetFrom50(current), current.note),
    };
  });
}
