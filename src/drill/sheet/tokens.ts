import type { FbDirection, HashType, LrDirection, Reference, Side } from "../field";

// Not `\b`, because a direction may directly follow a digit, as in `4out 35`.
const WORD_START = "(?<![a-z])";
const DELIMITERS = "[\\s,;]+";

/** Captures the side token, such as `1`, `A` or `Left`, in one of three groups. */
export const SIDE_PATTERN =
  /\b(?:side\s*([12ab]|one|two)|s([12])|(left|right)(?:\s+side)?)(?![\da-z]|[./]\d)/gi;

/** Captures the direction and the yard line. The yard line is undefined for the goal line. */
export const SIDE_TO_SIDE_PATTERN = new RegExp(
  `${WORD_START}(on|inside|outside|in|out|off)${DELIMITERS}(?:of\\s+)?(?:the\\s+)?` +
    "(?:goal(?:\\s*(?:line|ln))?|(\\d+(?:\\.\\d+)?))" +
    "(?:[\\s-]*(?:yards?|yds?|yl)\\.?(?:[\\s-]*(?:line|ln)\\.?)?)?(?![\\da-z])",
  "gi",
);

/** Captures the direction, the reference and an optional hash type in parentheses. */
export const FRONT_TO_BACK_PATTERN = new RegExp(
  `${WORD_START}(on|(?:in\\s*)?front\\s+of|in\\s*front|frt|behind|bhd)${DELIMITERS}(?:the\\s+)?` +
    "((?:front|home|back|visitor'?s?)\\s*(?:hash(?:\\s*marks?)?|side[\\s-]*line)|[fb](?:h|sl))\\b" +
    "(?:\\s*\\((hs|high school|ncaa|college|nfl|pro)\\))?",
  "i",
);

export const HASH_TYPE_PATTERNS: Readonly<Record<HashType, RegExp>> = {
  highSchool: /\((?:hs|high school)\)/i,
  college: /\((?:ncaa|college)\)/i,
};

// Each function below maps a token captured by the patterns above to its enum value.

export function parseSide(token: string): Side {
  return /^(?:1|a|one|left)$/i.test(token) ? "S1" : "S2";
}

export function parseLrDirection(token: string): LrDirection {
  if (/^on$/i.test(token)) return "on";
  return /^in/i.test(token) ? "inside" : "outside";
}

export function parseFbDirection(token: string): FbDirection {
  if (/^on$/i.test(token)) return "on";
  return /^(?:behind|bhd)$/i.test(token) ? "behind" : "infront";
}

export function parseReference(token: string): Reference {
  const isFront = /^(?:f|home)/i.test(token);
  if (/hash|^[fb]h$/i.test(token)) return isFront ? "frontHash" : "backHash";
  return isFront ? "frontSideline" : "backSideline";
}
