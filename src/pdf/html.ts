/** Escaped HTML. Only the `html` template tag constructs it. */
class SafeHtml {
  constructor(readonly source: string) {}
}

export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === false || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated value that is not already `SafeHtml`. */
export function html(strings: TemplateStringsArray, ...values: readonly HtmlValue[]): SafeHtml {
  return new SafeHtml(strings.map((text, index) => text + renderValue(values[index])).join(""));
}
