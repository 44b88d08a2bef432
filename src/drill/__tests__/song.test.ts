import * as fc from "fast-check";

import { createFileName, createUniqueTitle, titleSchema } from "../song";

const titleArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 60, size: "max" });

test.each([
  [[], "Opener"],
  [["Opener"], "Opener (2)"],
  [["Opener", "Opener (2)"], "Opener (3)"],
])("with the titles %j in use, Opener becomes %j", (usedTitles, expected) => {
  const songs = usedTitles.map((title) => ({ title }));
  expect(createUniqueTitle("Opener", songs)).toBe(expected);
});

test("property: a deduplicated title is still valid", () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      expect(titleSchema.safeParse(createUniqueTitle(title, [{ title }])).success).toBe(true);
    }),
  );
});

test.each([
  ["AC/DC: Part 1 [v2]", "AC-DC Part 1 v2.pdf"],
  ["Señor 🎺", "Señor.pdf"],
  ["..", "Song.pdf"],
  ["../../Opener", "Opener.pdf"],
])("the title %j gives the file name %j", (title, expected) => {
  expect(createFileName(title, "pdf")).toBe(expected);
});

test("property: a file name has no reserved character or leading dot", () => {
  fc.assert(
    fc.property(fc.oneof(titleArbitrary, fc.string()), (title) => {
      expect(createFileName(title, "pdf")).not.toMatch(/^\.|[/\\:*?"<>|[\]%#\p{Cc}]/u);
    }),
  );
});
