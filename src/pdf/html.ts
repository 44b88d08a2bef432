/** Escaped HTML. Only this module constructs it. */
class SafeHtml {
  constructor(readonly source: string) {}
}

export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | undefined | readonly HtmlValue[];

function escapeText(text: string): string {
  // Most values are path data or colors, for which `test` is much cheaper than `replace`.
  if (!/[&<>"']/.test(text)) return text;
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (typeof value === "string") return escapeText(value);
  if (typeof value === "number") return String(value);
  if (!value) return "";
  if (value instanceof SafeHtml) return value.source;
  // Concatenation is lazy, whereas `join` would copy the document once per nesting level.
  let source = "";
  for (const item of value) source += renderValue(item);
  return source;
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
