const ENUM_VALUES = {
  in: "inside",
  out: "outside",
  frt: "infront",
  bhd: "behind",
  on: "on",
  FSL: "frontSideline",
  FH: "frontHash",
  BH: "backHash",
  BSL: "backSideline",
};

/** Builds a coordinate from `S1 4 out 35 · 2 bhd FH`, independently of the parsers under test. */
export function buildCoordinate(shortForm) {
  const [, side, lrSteps = 0, lrDir, yardLine, fbSteps = 0, fbDir, fbRef] =
    /^(S\d) (?:(\S+) )?(in|out|on) (\d+) · (?:(\S+) )?(frt|bhd|on) (\w+)$/.exec(shortForm);
  return {
    side,
    yardLine: Number(yardLine),
    lrSteps: Number(lrSteps),
    lrDir: ENUM_VALUES[lrDir],
    fbRef: ENUM_VALUES[fbRef],
    fbSteps: Number(fbSteps),
    fbDir: ENUM_VALUES[fbDir],
  };
}

export function buildSet(label, counts = 8, shortForm = "S1 on 40 · on FH", note = "") {
  const suffix = label.replace(/\d/g, "");
  return { number: parseInt(label, 10), suffix, counts, ...buildCoordinate(shortForm), note };
}

/** Builds `setCount` sets labelled 1, 1a, 1b, 2 and so on, which leaves labels past the set limit. */
export function buildSets(setCount) {
  return Array.from({ length: setCount }, (_, index) => {
    const suffix = ["", "a", "b"][index % 3];
    return buildSet(`${Math.floor(index / 3) + 1}${suffix}`);
  });
}

/** Adds `songId` and a predictable id, such as `song-1-4a`, to `set`. */
export function assignToSong(set, songId = "song-1") {
  return { id: `${songId}-${set.number}${set.suffix}`, songId, ...set };
}

/** Builds the storage items of a book. Songs get the ids `song-1`, `song-2` and so on. */
export function buildStorageItems(setsByTitle, settings = undefined) {
  const timestamp = "2027-01-01T00:00:00.000Z";
  const songs = [];
  const items = settings ? { settings: JSON.stringify(settings) } : {};
  for (const [title, sets] of Object.entries(setsByTitle)) {
    const id = `song-${songs.length + 1}`;
    songs.push({ id, title, position: songs.length, createdAt: timestamp, updatedAt: timestamp });
    items[`sets:${id}`] = JSON.stringify(sets.map((set) => assignToSong(set, id)));
  }
  return { songs: JSON.stringify(songs), ...items };
}

export function buildSongFile(title, sets, overrides = {}) {
  const file = { format: "drillbook-song", version: 1, song: { title }, sets };
  return JSON.stringify({ ...file, ...overrides });
}

export const LONGEST_TITLE = "Symphonic Metamorphosis on Themes by Weber, Fourth Movement!";
export const LONGEST_NOTE =
  "Horns up on 9, roll step through the gate, then dress to the tubas and keep the diagonal while the guard moves past you.";
export const LONGEST_NAMES = {
  side1Name: "Scoreboard end (one)",
  side2Name: "Fieldhouse end (two)",
  frontSidelineName: "Home grandstand line",
  frontHashName: "Home grandstand hash",
  backHashName: "Away grandstand hash",
  backSidelineName: "Away grandstand line",
};
