import type { Coordinate } from "../coordinate";
import { parseNumber, roundToQuarter } from "../numbers";
import type { ErrorResult } from "../validation-errors";
import {
  FRONT_TO_BACK_PATTERN,
  SIDE_PATTERN,
  SIDE_TO_SIDE_PATTERN,
  parseFbDirection,
  parseLrDirection,
  parseReference,
  parseSide,
} from "./tokens";

interface ParsedCoordinate {
  /** Not validated: it may be beside the 50 or off the field. */
  readonly coordinate: Coordinate;
  readonly warnings: readonly string[];
  readonly textBefore: string;
  readonly textAfter: string;
}

interface ParsedSteps {
  readonly steps: number;
  readonly warnings: readonly string[];
}

// Excludes a comma between a space and a digit (decimal) and a dash before a digit (minus sign).
const LEADING_DELIMITERS = /^(?:[\s;:|·]|(?<!\s),|[,./-](?!\d))+/;
const TRAILING_UNIT = /(?:steps?|stps?)?\.?[\s,;|]*$/i;

/**
 * Matches the keywords of a coordinate right to left, then parses all the text between them as
 * steps. This stops a title from matching as a coordinate, and `2 1/4` from parsing as 4.
 */
export function parseCoordinate(line: string): ParsedCoordinate | ErrorResult {
  const fbMatch = FRONT_TO_BACK_PATTERN.exec(line);
  if (!fbMatch) {
    return { errorMessage: "It needs a front to back position, such as 4 behind Front hash." };
  }
  const [fbText, fbDirToken = "", referenceToken = "", hashTypeToken = ""] = fbMatch;
  const textAfter = line.slice(fbMatch.index + fbText.length);
  if (FRONT_TO_BACK_PATTERN.test(textAfter)) {
    return { errorMessage: "It holds more than one set. Give each its own line." };
  }
  if (/nfl|pro/i.test(hashTypeToken)) {
    return { errorMessage: `It uses ${hashTypeToken} hashes, not high school or college ones.` };
  }

  const lrMatch = findLastMatch(SIDE_TO_SIDE_PATTERN, line.slice(0, fbMatch.index));
  if (!lrMatch) {
    return { errorMessage: "It needs a side to side position, such as Side 1 2 inside 35." };
  }
  const [lrDirToken = "", yardLineToken = "0"] = lrMatch.groups;
  const yardLine = Number(yardLineToken);
  const lrDir = parseLrDirection(lrDirToken);
  const fbDir = parseFbDirection(fbDirToken);

  const sideMatch = findSideMatch(lrMatch.textBefore, yardLine === 50 && lrDir === "on");
  if (!sideMatch) return { errorMessage: "It needs its side before the steps, such as Side 1." };

  const lrResult = parseSteps(sideMatch.textAfter, lrDir === "on");
  if ("errorMessage" in lrResult) return lrResult;
  const fbResult = parseSteps(lrMatch.textAfter, fbDir === "on");
  if ("errorMessage" in fbResult) return fbResult;

  return {
    coordinate: {
      side: parseSide(sideMatch.groups.join("")),
      yardLine,
      lrSteps: lrResult.steps,
      lrDir: lrResult.steps === 0 ? "on" : lrDir,
      fbRef: parseReference(referenceToken),
      fbSteps: fbResult.steps,
      fbDir: fbResult.steps === 0 ? "on" : fbDir,
    },
    warnings: [...lrResult.warnings, ...fbResult.warnings],
    textBefore: sideMatch.textBefore,
    textAfter: textAfter.replace(LEADING_DELIMITERS, ""),
  };
}

/** Uses `exec` because `matchAll` clones `globalPattern` on every call. */
function findLastMatch(globalPattern: RegExp, text: string) {
  let lastMatch: RegExpExecArray | null = null;
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text)) {
    lastMatch = match;
  }
  if (!lastMatch) return null;
  return {
    groups: lastMatch.slice(1),
    textBefore: text.slice(0, lastMatch.index),
    textAfter: text.slice(lastMatch.index + lastMatch[0].length),
  };
}

/** On the 50 the side defaults to 1, and a non-adjacent match is a title such as "Slide Left". */
function findSideMatch(text: string, isOn50: boolean) {
  const match = findLastMatch(SIDE_PATTERN, text);
  if (!isOn50) return match;
  const isAdjacent = match?.textAfter.replace(LEADING_DELIMITERS, "") === "";
  return isAdjacent ? match : { groups: ["1"], textBefore: text, textAfter: "" };
}

function parseSteps(cell: string, isOnLine: boolean): ParsedSteps | ErrorResult {
  const text = cell.replace(LEADING_DELIMITERS, "").replace(TRAILING_UNIT, "").trim();
  if (text === "" && isOnLine) return { steps: 0, warnings: [] };
  if (text === "") return { errorMessage: "A direction has no steps before it." };

  const exactSteps = parseNumber(text);
  if (exactSteps === null) return { errorMessage: `“${text}” is not a number of steps.` };
  if (isOnLine && exactSteps > 0) return { errorMessage: `“${text}” steps has no direction.` };

  const steps = roundToQuarter(exactSteps);
  return { steps, warnings: steps === exactSteps ? [] : [`${text} steps rounded to ${steps}`] };
}
