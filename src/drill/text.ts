// Lengths are in code points, so a surrogate pair counts as one character.

export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && [...text].length <= maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join("");
}

/** Formats `count` with a pluralized `noun`: `1 set`, `2,000 sets`. */
export function formatQuantity(count: number, noun: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${digits} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinWithDots(...parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
