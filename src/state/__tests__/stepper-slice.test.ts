import { assignToSong, buildSet, buildStorageItems } from "@test/builders";
import { loadTestStore } from "@test/store";

import { deleteSong, updateSettings, upsertSets } from "../edits";

let getState;

beforeEach(async () => {
  const sets = [buildSet("2"), buildSet("3")];
  const items = buildStorageItems({ Empty: [], Opener: sets, Closer: sets });
  ({ getState } = await loadTestStore(items));
});

test("defaults to the first song that has sets", () => {
  expect(getState().stepper).toMatchObject({ songId: "song-2", currentIndex: 0 });
});

test("stays on its set when an earlier set is inserted", async () => {
  getState().selectSet("song-2", 1);
  await getState().applyEdit(upsertSets("song-2", [assignToSong(buildSet("1"), "song-2")]));
  expect(getState().stepper.currentIndex).toBe(2);
});

test("moves to the previous set when the selected last set is deleted", async () => {
  getState().selectSet("song-2", 1);
  await getState().deleteSet(assignToSong(buildSet("3"), "song-2"));
  expect(getState().stepper.currentIndex).toBe(0);
});

test("returns to the default song when the selected song is deleted", async () => {
  getState().selectSet("song-3", 1);
  await getState().applyEdit(deleteSong("song-3"));
  expect(getState().stepper).toMatchObject({ songId: "song-2", currentIndex: 0 });
});

test("a toggle follows a change to its setting", async () => {
  await getState().applyEdit(updateSettings({ marcherView: true }));
  expect(getState().stepper.marcherView).toBe(true);
});

test("a toggle keeps its value when another setting changes", async () => {
  getState().updateView({ showHalfway: false });
  await getState().applyEdit(updateSettings({ hashType: "college" }));
  expect(getState().stepper.showHalfway).toBe(false);
});
