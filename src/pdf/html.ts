/** Escaped HTML. Only this module constructs it. */
class SafeHtml {
  constructor(readonly source: string) {}
}

export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | undefined | readonly HtmlValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function escapeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function renderValue(value: HtmlValue): string {
  if (typeof value === "string") return value.replace(SPECIAL_CHARACTERS, escapeCharacter);
  if (typeof value === "number") return String(value);
  if (!value) return "";
  return value instanceof SafeHtml ? value.source : value.map(renderValue).join("");
}

/** Renders the defined `attributes` as ` name="value"` pairs, renaming any key in `nameMap`. */
export function renderAttributes(
  attributes: Readonly<Record<string, HtmlValue>>,
  nameMap: Readonly<Record<string, string>>,
): SafeHtml {
  let source = "";
  for (const key of Object.keys(attributes)) {
    const value = attributes[key];
    if (value !== undefined) source += ` ${nameMap[key] ?? key}="${renderValue(value)}"`;
  }
  return new SafeHtml(source);
}

/** Template tag that escapes every interpolated value that is not already `SafeHtml`. */
export function html(strings: TemplateStringsArray, ...values: readonly HtmlValue[]): SafeHtml {
  let source = "";
  for (let index = 0; index < strings.length; index++) {
    source += strings[index] + renderValue(values[index]);
  }
  return new SafeHtml(source);
}
