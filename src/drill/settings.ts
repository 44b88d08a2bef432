import * as z from "zod";

import { HASH_TYPES, type Reference, type Side } from "./field";
import { MAX_NAME_LENGTH } from "./limits";
import { mailServerSchema } from "./mail-server";
import { isWithinLength } from "./text";

/** A side or reference line that has a user-editable name. */
export type FieldPart = Side | Reference;

export const FIELD_PARTS = {
  S1: { settingKey: "side1Name", defaultName: "Side 1", shortName: "S1" },
  S2: { settingKey: "side2Name", defaultName: "Side 2", shortName: "S2" },
  frontSideline: {
    settingKey: "frontSidelineName",
    defaultName: "Front sideline",
    shortName: "FSL",
  },
  frontHash: { settingKey: "frontHashName", defaultName: "Front hash", shortName: "FH" },
  backHash: { settingKey: "backHashName", defaultName: "Back hash", shortName: "BH" },
  backSideline: { settingKey: "backSidelineName", defaultName: "Back sideline", shortName: "BSL" },
} as const satisfies Record<FieldPart, object>;

function createNameSchema(fieldPart: FieldPart) {
  const defaultName: string = FIELD_PARTS[fieldPart].defaultName;
  return z
    .string()
    .trim()
    .refine(
      (name) => isWithinLength(name, MAX_NAME_LENGTH),
      `A name has up to ${MAX_NAME_LENGTH} characters.`,
    )
    .transform((name) => name || defaultName)
    .default(defaultName);
}

export const settingsSchema = z.object({
  hashType: z.enum(HASH_TYPES).default("highSchool"),
  side1Name: createNameSchema("S1"),
  side2Name: createNameSchema("S2"),
  frontSidelineName: createNameSchema("frontSideline"),
  backSidelineName: createNameSchema("backSideline"),
  frontHashName: createNameSchema("frontHash"),
  backHashName: createNameSchema("backHash"),
  showHalfway: z.boolean().default(true),
  marcherView: z.boolean().default(false),
  mailServer: mailServerSchema.optional(),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type FieldNames = Pick<Settings, (typeof FIELD_PARTS)[FieldPart]["settingKey"]>;
/** The settings needed to position and format a set. */
export type FieldSettings = FieldNames & Pick<Settings, "hashType">;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function getFieldPartName(fieldPart: FieldPart, names: FieldNames): string {
  return names[FIELD_PARTS[fieldPart].settingKey];
}
