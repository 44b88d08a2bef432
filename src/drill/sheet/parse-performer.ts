import { joinWithDots } from "../text";

export interface PerformerIdentity {
  /** Combines symbol, label and ID, because many performers share the label "(unlabeled)". */
  readonly key: string;
  readonly name: string;
  readonly detail: string;
}

export const UNKNOWN_PERFORMER: PerformerIdentity = { key: "", name: "No name", detail: "" };

const PERFORMER_LINE = /^\W*(?:performer|symbol|label) *:/i;
const NAME_FIELD = /performer *:(.*?)(?:symbol *:|label *:|\bid *:|$)/i;
const SYMBOL_FIELD = /symbol *:(.*?)(?:label *:|\bid *:|$)/i;
const LABEL_FIELD = /label *:(.*?)(?:\bid *:|$)/i;
const ID_FIELD = /\bid *: *(\w+)/i;

function extractField(line: string, fieldPattern: RegExp): string {
  const value = fieldPattern.exec(line)?.[1] ?? "";
  return value.replace(/[\s,;]+/g, " ").trim();
}

/** Parses `Performer: … Symbol: … Label: … ID: …`. Returns null for any other `line`. */
export function parsePerformerLine(line: string): PerformerIdentity | null {
  if (!PERFORMER_LINE.test(line)) return null;

  const name = extractField(line, NAME_FIELD);
  const symbol = extractField(line, SYMBOL_FIELD);
  const label = extractField(line, LABEL_FIELD);
  const id = extractField(line, ID_FIELD);
  return {
    // Case-sensitive: `T` and `t` are different symbols.
    key: symbol || label || id ? [symbol, label, id].join("\n") : name,
    name: joinWithDots(label, name.replace(/\(unnamed\)/i, "")) || UNKNOWN_PERFORMER.name,
    detail: joinWithDots(symbol && `Symbol ${symbol}`, id && `ID ${id}`),
  };
}
