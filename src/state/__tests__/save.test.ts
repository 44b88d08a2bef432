import { assignToSong, buildSet, buildSets, buildStorageItems } from "@test/builders";
import { loadPersistedBook, loadTestStore } from "@test/store";

import {
  addSong,
  deleteSong,
  importSong,
  moveSong,
  renameSong,
  updateSettings,
  upsertSets,
} from "../edits";

const ITEMS = buildStorageItems({ Opener: [buildSet("1")], Ballad: [] });
const IMPORT_EDIT = importSong("song-3", "Opener", [assignToSong(buildSet("1"), "song-3")]);

function summarizeBook({ songs, setsBySongId, settings }) {
  return { titles: songs.map((song) => song.title), setsBySongId, settings };
}

describe.each([
  ["addSong", addSong("song-3", "Closer")],
  ["importSong", IMPORT_EDIT],
  ["renameSong", renameSong("song-1", "Fanfare")],
  ["moveSong", moveSong("song-1", 1)],
  ["deleteSong", deleteSong("song-1")],
  ["upsertSets", upsertSets("song-1", [assignToSong(buildSet("2"))])],
  ["updateSettings", updateSettings({ hashType: "college" })],
])("when %s fails to write", (_name, edit) => {
  async function applyFailingEdit() {
    const { storage, getState } = await loadTestStore(ITEMS);
    const originalBook = getState().book;
    storage.injectFailure("setItem");
    const result = await getState().applyEdit(edit);
    storage.clearFailure();
    return { storage, getState, result, originalBook, expected: summarizeBook(edit(originalBook)) };
  }

  test("the result is the save error", async () => {
    expect((await applyFailingEdit()).result).toBe("Couldn't save. Try again.");
  });

  test("the edit stays in memory through a reload", async () => {
    const { getState, expected } = await applyFailingEdit();
    await getState().loadBook();
    expect(summarizeBook(getState().book)).toEqual(expected);
  });

  test("a retry persists the edit once", async () => {
    const { storage, getState, expected } = await applyFailingEdit();
    expect(await getState().applyEdit(edit)).toBeNull();
    expect(summarizeBook(await loadPersistedBook(storage))).toEqual(expected);
  });

  test("the next save persists the edit", async () => {
    const { storage, getState, expected } = await applyFailingEdit();
    await getState().applyEdit(updateSettings({}));
    expect(summarizeBook(await loadPersistedBook(storage))).toEqual(expected);
  });

  test("discarding restores the stored book", async () => {
    const { getState, originalBook } = await applyFailingEdit();
    await getState().discardUnsavedEdits();
    expect(getState()).toMatchObject({ book: originalBook, saveStatus: "saved" });
  });
});

test.each([
  ["adding", IMPORT_EDIT, ["setItem sets:song-3", "setItem songs"]],
  ["deleting", deleteSong("song-1"), ["setItem songs", "removeItem sets:song-1"]],
])("%s a song writes in a crash-safe order", async (_description, edit, expectedCalls) => {
  const { storage, getState } = await loadTestStore(ITEMS);
  const calls = [];
  storage.onBeforeCall = (method, key) => calls.push(`${method} ${key}`);
  await getState().applyEdit(edit);
  expect(calls).toEqual(expectedCalls);
});

test("moving a song rewrites positions as consecutive integers", async () => {
  const { storage, getState } = await loadTestStore(ITEMS);
  await getState().applyEdit(moveSong("song-2", 0));
  expect(JSON.parse(storage.items.get("songs"))).toMatchObject([
    { title: "Ballad", position: 0 },
    { title: "Opener", position: 1 },
  ]);
});

test("set 2,001 is rejected", async () => {
  const { getState } = await loadTestStore(buildStorageItems({ Opener: buildSets(2000) }));
  const edit = upsertSets("song-1", [assignToSong(buildSet("999"))]);
  expect(await getState().applyEdit(edit)).toBe("A song holds up to 2,000 sets.");
});

test("undoDelete restores the deleted set", async () => {
  const { storage, getState } = await loadTestStore(ITEMS);
  await getState().deleteSet(assignToSong(buildSet("1")));
  await getState().undoDelete();
  expect(storage.items.get("sets:song-1")).toBe(ITEMS["sets:song-1"]);
});

test.each([
  ["song-1", false],
  ["song-2", true],
])("after an edit to %s, Undo for song-1 is available: %j", async (songId, expected) => {
  const { getState } = await loadTestStore(ITEMS);
  await getState().deleteSet(assignToSong(buildSet("1")));
  await getState().applyEdit(renameSong(songId, "Fanfare"));
  expect(getState().deletedSet !== null).toBe(expected);
});
