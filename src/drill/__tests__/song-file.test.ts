import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { hashTypeArbitrary, setListArbitrary } from "@test/arbitraries";
import { assignToSong, buildSet, buildSets, buildSongFile } from "@test/builders";

import { readSongFile, serializeSongFile } from "../song-file";

const SETS = [buildSet("4"), buildSet("4a", 16, "S2 6 in 45 · 2.5 bhd BH")];
const VALID_FILE = buildSongFile("Señor", SETS);

function readContent(content) {
  const bytes = Buffer.from(content);
  return readSongFile({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

test("reads the frozen version 1 sample", async () => {
  expect(await readContent(readFileSync("test/frozen/song-v1.drillbook.json"))).toEqual({
    title: "Señor 🎺",
    hashType: "college",
    sets: [
      buildSet("1", 0, "S1 on 50 · on FSL"),
      buildSet("1a", 16, "S2 7.75 in 45 · 4.5 frt FH", "Horns up on 9"),
      buildSet("2", 256, "S2 0.25 out 5 · 28 bhd BH"),
    ],
  });
});

test.each([
  ["a byte-order mark", `\uFEFF${VALID_FILE}`],
  ["CRLF line endings", serializeSongFile({ title: "Señor", sets: SETS }).replace(/\n/g, "\r\n")],
  ["a different key order", JSON.stringify({ sets: SETS, ...JSON.parse(VALID_FILE) })],
  ["unsorted sets", buildSongFile("Señor", [SETS[1], SETS[0]])],
  ["unknown fields", buildSongFile("Señor", [{ ...SETS[0], tempo: 1 }, SETS[1]], { year: 2027 })],
  ["an uppercase suffix", buildSongFile("Señor", [SETS[0], { ...SETS[1], suffix: "A" }])],
  ["a missing note", buildSongFile("Señor", [{ ...SETS[0], note: undefined }, SETS[1]])],
])("accepts a file with %s", async (_description, content) => {
  expect(await readContent(content)).toEqual({ title: "Señor", sets: SETS });
});

test("accepts a song with no sets", async () => {
  expect(await readContent(buildSongFile("Opener", []))).toEqual({ title: "Opener", sets: [] });
});

test.each([
  ["a PDF", "%PDF-1.7", "another kind of file"],
  ["a truncated file", VALID_FILE.slice(0, -20), "It is cut off"],
  ["Latin-1 text", Buffer.from(VALID_FILE, "latin1"), "not UTF-8"],
  ["another format", '{"format":"other"}', "something other than a song"],
  ["deep nesting", "[".repeat(100_000) + "]".repeat(100_000), "something other than a song"],
  ["version 2", buildSongFile("Opener", SETS, { version: 2 }), "It is version 2"],
  ["a blank title", buildSongFile(" ", SETS), "A title has 1 to 60 characters."],
  ["a duplicate label", buildSongFile("Opener", [...SETS, SETS[0]]), "Set 4 appears twice."],
  [
    "an off-field set",
    buildSongFile("Opener", [buildSet("7", 8, "S1 2 out 0 · on FH")]),
    "Set 7: Position is off the field.",
  ],
  ["a null set", buildSongFile("Opener", [SETS[0], null]), "Entry 2: It is not a set."],
  ["2,001 sets", buildSongFile("Opener", buildSets(2001)), "A song holds up to 2,000 sets."],
])("rejects %s", async (_description, content, expectedMessage) => {
  expect(await readContent(content)).toEqual({
    errorMessage: expect.stringContaining(expectedMessage),
  });
});

test("rejects a 50 MB file without reading it", async () => {
  const readBytes = jest.fn();
  const result = await readSongFile({ sizeBytes: 50_000_000, readBytes });
  expect(result).toEqual({ errorMessage: "It is larger than 2 MB." });
  expect(readBytes).not.toHaveBeenCalled();
});

test("omits id and songId when serializing", () => {
  const text = serializeSongFile({ title: "Opener", sets: [assignToSong(SETS[0])] });
  expect(JSON.parse(text).sets).toEqual([SETS[0]]);
});

test("the largest valid song serializes within the import size limit", async () => {
  const sets = buildSets(2000).map((set) => ({ ...set, note: "\u0001".repeat(120) }));
  const result = await readContent(serializeSongFile({ title: "Opener", sets }));
  expect(result.sets).toHaveLength(2000);
});

test("property: any song round-trips through its file", async () => {
  const songArbitrary = fc.record({
    title: fc
      .string({ unit: "binary", minLength: 1, maxLength: 60 })
      .filter((title) => title === title.trim()),
    sets: setListArbitrary,
    hashType: hashTypeArbitrary,
  });
  await fc.assert(
    fc.asyncProperty(songArbitrary, async (song) => {
      expect(await readContent(serializeSongFile(song))).toEqual(song);
    }),
  );
});
