import * as fc from "fast-check";

import { setArbitrary } from "@test/arbitraries";
import { buildSet } from "@test/builders";

import { createDraftFromSet } from "../draft";
import { validateDraft } from "../validate-draft";

const VALID_DRAFT = createDraftFromSet(buildSet("5", 8, "S1 2 in 40 · 4 bhd FH"));

const validateChanges = (changes) => validateDraft({ ...VALID_DRAFT, ...changes }, [buildSet("4")]);

test.each([
  ["label", "", "Use a number up to 999"],
  ["label", "1000", "Use a number up to 999"],
  ["label", "04", "Set 4 is already in this song."],
  ["counts", "", "from 0 to 256"],
  ["counts", "257", "from 0 to 256"],
  ["counts", "-8", "from 0 to 256"],
  ["yardLine", null, "Choose a yard line."],
  ["lrSteps", "", "Enter the steps, or choose On."],
  ["lrSteps", "-2", "Use 0 to 4 steps"],
  ["lrSteps", "2.3", "in quarter steps"],
  ["fbSteps", "29", "Use 0 to 28 steps"],
  ["note", "x".repeat(121), "up to 120 characters"],
])("%s of %j gives the error %j", (field, value, expectedMessage) => {
  expect(validateChanges({ [field]: value })).toMatchObject({
    entry: null,
    errors: { [field]: expect.stringContaining(expectedMessage) },
  });
});

test("steps without a direction are an error", () => {
  expect(validateChanges({ fbDir: null }).errors.fbSteps).toBe("Choose In front or Behind.");
});

test("no steps and no direction is saved as On", () => {
  const { entry } = validateChanges({ lrSteps: "", lrDir: null });
  expect(entry).toMatchObject({ lrSteps: 0, lrDir: "on" });
});

test("property: an unedited draft validates to its original set", () => {
  fc.assert(
    fc.property(setArbitrary, (set) => {
      const { entry } = validateDraft(createDraftFromSet(set), []);
      expect(entry).toEqual({ ...set, note: set.note.trim() });
    }),
  );
});
