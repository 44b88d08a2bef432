import * as z from "zod";

import {
  formatInvalidStepsError,
  pickCoordinate,
  validateFrontToBack,
  validateSideToSide,
} from "./coordinate";
import { FB_DIRECTIONS, LR_DIRECTIONS, REFERENCES, SIDES, YARD_LINES } from "./field";
import { INVALID_LABEL_MESSAGE } from "./label";
import { MAX_COUNTS, MAX_FB_STEPS, MAX_LR_STEPS, MAX_NOTE_LENGTH, MAX_SET_NUMBER } from "./limits";
import { isWithinLength } from "./text";

/** The single definition of a valid set, used by the editor, import, paste and storage. */
export const setEntrySchema = z
  .object(
    {
      number: z.int(INVALID_LABEL_MESSAGE).min(0).max(MAX_SET_NUMBER),
      suffix: z
        .string(INVALID_LABEL_MESSAGE)
        .regex(/^[a-z]?$/i)
        .toLowerCase(),
      counts: z.int(`Counts are a whole number from 0 to ${MAX_COUNTS}.`).min(0).max(MAX_COUNTS),
      side: z.enum(SIDES, "The side is missing or unknown."),
      yardLine: z.number("The yard line is missing.").refine((line) => YARD_LINES.includes(line), {
        error: ({ input }) => `There is no ${String(input)} yard line to count from.`,
      }),
      lrSteps: z.number(formatInvalidStepsError(MAX_LR_STEPS)),
      lrDir: z.enum(LR_DIRECTIONS, "The side to side direction is missing or unknown."),
      fbRef: z.enum(REFERENCES, "The hash or sideline is missing or unknown."),
      fbSteps: z.number(formatInvalidStepsError(MAX_FB_STEPS)),
      fbDir: z.enum(FB_DIRECTIONS, "The front to back direction is missing or unknown."),
      note: z
        .string("A note is text.")
        .refine(
          (note) => isWithinLength(note, MAX_NOTE_LENGTH),
          `A note has up to ${MAX_NOTE_LENGTH} characters.`,
        )
        .nullish()
        .transform((note) => note ?? ""),
    },
    "It is not a set.",
  )
  .check(({ value, issues }) => {
    const message = validateSideToSide(value) ?? validateFrontToBack(value);
    if (message) issues.push({ code: "custom", message, input: value });
  });

export const drillSetSchema = setEntrySchema.safeExtend({
  id: z.string().min(1),
  songId: z.string().min(1),
});

/** A set without `id` and `songId`. */
export type SetEntry = Readonly<z.infer<typeof setEntrySchema>>;
export type DrillSet = Readonly<z.infer<typeof drillSetSchema>>;

export function pickSetEntry(set: SetEntry): SetEntry {
  const { number, suffix, counts, note } = set;
  return { number, suffix, counts, ...pickCoordinate(set), note };
}
