import { DEFAULT_SETTINGS } from "@/drill/settings";
import { assignToSong, buildSet, buildStorageItems } from "@test/builders";
import frozenItems from "@test/frozen/storage-v1.json";
import { createTestStore, loadPersistedBook, loadTestStore } from "@test/store";

import { addSong, discardOrphanedSets, recoverOrphanedSets, upsertSets } from "../edits";

const ITEMS = buildStorageItems({ Opener: [buildSet("1")] });
const STORED_SET = assignToSong(buildSet("1"));
const CORRUPT_TEXT = '[{"id":';

const getTitles = (book) => book.songs.map((song) => song.title);

async function loadWithUnreadableKey(keyPattern) {
  const testStore = createTestStore(ITEMS);
  testStore.storage.injectFailure("getItem", keyPattern);
  await testStore.getState().loadBook();
  return testStore;
}

test("loads every value of the frozen version 1 sample", async () => {
  const { getState } = await loadTestStore(frozenItems);
  const songs = JSON.parse(frozenItems.songs);
  expect(getState().book).toMatchObject({
    songs,
    settings: JSON.parse(frozenItems.settings),
    setsBySongId: { [songs[0].id]: JSON.parse(frozenItems[`sets:${songs[0].id}`]) },
  });
});

test("loading corrupt data writes nothing", async () => {
  const items = { ...ITEMS, songs: CORRUPT_TEXT };
  const { storage } = await loadTestStore(items);
  expect(Object.fromEntries(storage.items)).toEqual(items);
});

test("an edit made before loading is applied to the stored book", async () => {
  const { storage, getState } = createTestStore(ITEMS);
  await getState().applyEdit(addSong("song-2", "Ballad"));
  expect(getTitles(await loadPersistedBook(storage))).toEqual(["Opener", "Ballad"]);
});

test("an invalid set does not hide the other sets", async () => {
  const sets = JSON.stringify([{ id: "invalid" }, STORED_SET]);
  const { getState } = await loadTestStore({ ...ITEMS, "sets:song-1": sets });
  expect(getState().book.setsBySongId["song-1"]).toEqual([STORED_SET]);
});

test("an invalid setting does not reset the other settings", async () => {
  const { getState } = await loadTestStore({ settings: '{"hashType":"college","side1Name":7}' });
  expect(getState().book.settings).toEqual({ ...DEFAULT_SETTINGS, hashType: "college" });
});

describe("with a corrupt song list", () => {
  const items = { ...ITEMS, songs: CORRUPT_TEXT };

  test("the text is backed up before it is overwritten", async () => {
    const { storage, getState } = await loadTestStore(items);
    await getState().applyEdit(addSong("song-2", "Ballad"));
    expect([...storage.items]).toContainEqual([
      expect.stringMatching(/^corrupt:songs:/),
      CORRUPT_TEXT,
    ]);
  });

  test("the text is not overwritten if its backup fails", async () => {
    const { storage, getState } = await loadTestStore(items);
    storage.injectFailure("setItem", /^corrupt:/);
    await getState().applyEdit(addSong("song-2", "Ballad"));
    expect(storage.items.get("songs")).toBe(CORRUPT_TEXT);
  });

  test("orphaned sets can be recovered", async () => {
    const { storage, getState } = await loadTestStore(items);
    await getState().applyEdit(recoverOrphanedSets);
    expect(await loadPersistedBook(storage)).toMatchObject({
      songs: [{ id: "song-1", title: "Recovered song" }],
      setsBySongId: { "song-1": [STORED_SET] },
    });
  });

  test("orphaned sets can be discarded", async () => {
    const { storage, getState } = await loadTestStore(items);
    await getState().applyEdit(discardOrphanedSets);
    expect(storage.items.has("sets:song-1")).toBe(false);
  });
});

test.each([
  ["adding a song", /^songs$/, addSong("song-2", "Ballad")],
  ["discarding orphans", /^songs$/, discardOrphanedSets],
  ["adding a set", /^sets:/, upsertSets("song-1", [assignToSong(buildSet("2"))])],
])("%s is blocked while %p is unreadable", async (_description, keyPattern, edit) => {
  const { storage, getState } = await loadWithUnreadableKey(keyPattern);
  expect(await getState().applyEdit(edit)).toBe("Couldn't save. Try again.");
  expect(Object.fromEntries(storage.items)).toEqual(ITEMS);
});

test("an unreadable key is read again before it is edited", async () => {
  const { storage, getState } = await loadWithUnreadableKey(/^songs$/);
  storage.clearFailure();
  await getState().applyEdit(addSong("song-2", "Ballad"));
  expect(getTitles(await loadPersistedBook(storage))).toEqual(["Opener", "Ballad"]);
});
