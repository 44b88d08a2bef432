import type { DisplayCoordinate, FrontToBack, SideToSide } from "./coordinate";
import { STEPS_PER_LINE, type HashType } from "./field";
import { formatLabel, type Label } from "./label";
import { MAX_LR_STEPS } from "./limits";
import type { SetEntry } from "./set";
import { FIELD_PARTS, getFieldPartName, type FieldNames, type FieldPart } from "./settings";
import { formatQuantity, joinWithDots } from "./text";

type FormatStyle = "short" | "long";

/** A formatted coordinate, split so that a screen can style each part. */
interface CoordinateParts {
  /** `S1` or `Side 1`. */
  readonly side: string;
  /** `4 out 35` or `4 outside the 35`. */
  readonly sideToSide: string;
  /** `2 bhd FH` or `2 behind Front hash`. */
  readonly frontToBack: string;
}

const DIRECTION_NAMES = {
  inside: { short: "in", long: "inside" },
  outside: { short: "out", long: "outside" },
  infront: { short: "frt", long: "in front of" },
  behind: { short: "bhd", long: "behind" },
} as const;

export const HASH_TYPE_NAMES: Readonly<Record<HashType, string>> = {
  highSchool: "High school",
  college: "College",
};

function formatFieldPart(fieldPart: FieldPart, names: FieldNames, style: FormatStyle): string {
  const name = getFieldPartName(fieldPart, names);
  const { defaultName, shortName } = FIELD_PARTS[fieldPart];
  return style === "short" && name === defaultName ? shortName : name;
}

function formatSideToSide({ yardLine, lrSteps, lrDir }: DisplayCoordinate, style: FormatStyle) {
  const isOnLine = lrDir === "on" || lrSteps === 0;
  const offset = isOnLine ? "on" : `${lrSteps} ${DIRECTION_NAMES[lrDir][style]}`;
  if (style === "short") return `${offset} ${yardLine}`;
  return `${offset} the ${yardLine === 0 ? "goal line" : yardLine}`;
}

function formatFrontToBack(
  { fbRef, fbSteps, fbDir }: FrontToBack,
  names: FieldNames,
  style: FormatStyle,
) {
  const reference = formatFieldPart(fbRef, names, style);
  if (fbDir === "on" || fbSteps === 0) return `${style === "short" ? "on" : "On"} ${reference}`;
  return `${fbSteps} ${DIRECTION_NAMES[fbDir][style]} ${reference}`;
}

export function formatCoordinateParts(
  coordinate: DisplayCoordinate,
  names: FieldNames,
  style: FormatStyle,
): CoordinateParts {
  return {
    side: coordinate.side ? formatFieldPart(coordinate.side, names, style) : "",
    sideToSide: formatSideToSide(coordinate, style),
    frontToBack: formatFrontToBack(coordinate, names, style),
  };
}

/** Example: `S1 4 out 35 · 2 bhd FH`. */
export function formatShortCoordinate(coordinate: DisplayCoordinate, names: FieldNames): string {
  const { side, sideToSide, frontToBack } = formatCoordinateParts(coordinate, names, "short");
  return joinWithDots(`${side} ${sideToSide}`.trimStart(), frontToBack);
}

/** Returns two lines, such as `Side 1 · 4 outside the 35` and `2 behind Front hash`. */
export function formatLongCoordinate(
  coordinate: DisplayCoordinate,
  names: FieldNames,
): readonly [string, string] {
  const { side, sideToSide, frontToBack } = formatCoordinateParts(coordinate, names, "long");
  return [joinWithDots(side, sideToSide), frontToBack];
}

export function formatCounts(counts: number): string {
  return formatQuantity(counts, "ct");
}

/** Example: `4a · 8 cts · S1 4 out 35 · 2 bhd FH`. */
export function formatSetLine(set: SetEntry, names: FieldNames): string {
  const coordinate = formatShortCoordinate(set, names);
  return joinWithDots(formatLabel(set), formatCounts(set.counts), coordinate);
}

export function formatSetForScreenReader(set: SetEntry, names: FieldNames): string {
  const { side, sideToSide, frontToBack } = formatCoordinateParts(set, names, "long");
  const counts = formatQuantity(set.counts, "count");
  return [`Set ${formatLabel(set)}`, counts, side, sideToSide, frontToBack].join(", ");
}

/** Returns `2 off the 50` for a coordinate measured from the 45 but nearer the 50, else null. */
export function formatOffsetFrom50({ yardLine, lrDir, lrSteps }: SideToSide): string | null {
  const isNearer50 = yardLine === 45 && lrDir === "inside" && lrSteps > MAX_LR_STEPS;
  return isNearer50 ? `${STEPS_PER_LINE - lrSteps} off the 50` : null;
}

export function formatHashType(hashType: HashType): string {
  return `${HASH_TYPE_NAMES[hashType]} hashes`;
}

/** Example: `Set 4` or `Sets 13–15`. */
export function formatLabelRange(sortedLabels: readonly Label[]): string {
  const first = sortedLabels.at(0);
  const last = sortedLabels.at(-1);
  if (!first || !last) return "";
  if (first === last) return `Set ${formatLabel(first)}`;
  return `Sets ${formatLabel(first)}–${formatLabel(last)}`;
}

export function formatTotalCounts(sets: readonly SetEntry[]): string {
  const totalCounts = sets.reduce((sum, set) => sum + set.counts, 0);
  return formatQuantity(totalCounts, "count");
}

/** Example: `14 sets · 220 counts · High school hashes`. */
export function formatSongSummary(sets: readonly SetEntry[], hashType: HashType): string {
  const setCount = formatQuantity(sets.length, "set");
  return joinWithDots(setCount, formatTotalCounts(sets), formatHashType(hashType));
}
