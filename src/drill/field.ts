/** A position in 8-to-5 steps: `x` from the Side 1 goal line, `y` from the front sideline. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const FIELD_WIDTH_STEPS = 160;
export const FIELD_DEPTH_STEPS = 84;
export const FIELD_CENTER: Point = { x: FIELD_WIDTH_STEPS / 2, y: FIELD_DEPTH_STEPS / 2 };
export const STEPS_PER_LINE = 8;
export const YARDS_PER_LINE = 5;

export const HASH_TYPES = ["highSchool", "college"] as const;
export const SIDES = ["S1", "S2"] as const;
export const REFERENCES = ["frontSideline", "frontHash", "backHash", "backSideline"] as const;
export const LR_DIRECTIONS = ["inside", "on", "outside"] as const;
export const FB_DIRECTIONS = ["infront", "on", "behind"] as const;
export const YARD_LINES: readonly number[] = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50];

export type HashType = (typeof HASH_TYPES)[number];
export type Side = (typeof SIDES)[number];
export type Reference = (typeof REFERENCES)[number];
export type LrDirection = (typeof LR_DIRECTIONS)[number];
export type FbDirection = (typeof FB_DIRECTIONS)[number];

/** Distance from each hash to its nearer sideline. */
export const HASH_INSET_STEPS: Readonly<Record<HashType, number>> = { highSchool: 28, college: 32 };

/** All 21 yard lines in ascending `x`, goal lines included. */
export const YARD_LINE_POSITIONS = Array.from(
  { length: FIELD_WIDTH_STEPS / STEPS_PER_LINE + 1 },
  (_, index) => ({
    x: index * STEPS_PER_LINE,
    yardLine: 50 - Math.abs(50 - index * YARDS_PER_LINE),
  }),
);

export function getReferenceY(reference: Reference, hashType: HashType): number {
  switch (reference) {
    case "frontSideline":
      return 0;
    case "frontHash":
      return HASH_INSET_STEPS[hashType];
    case "backHash":
      return FIELD_DEPTH_STEPS - HASH_INSET_STEPS[hashType];
    case "backSideline":
      return FIELD_DEPTH_STEPS;
  }
}

export function isOnField({ x, y }: Point): boolean {
  return x >= 0 && x <= FIELD_WIDTH_STEPS && y >= 0 && y <= FIELD_DEPTH_STEPS;
}

export function isHash(reference: Reference): boolean {
  return reference === "frontHash" || reference === "backHash";
}
