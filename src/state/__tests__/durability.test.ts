import * as fc from "fast-check";

import { findDuplicateLabel } from "@/drill/label";
import { buildSet, buildStorageItems } from "@test/builders";
import { createTestStore, loadPersistedBook } from "@test/store";

import * as edits from "../edits";

const INITIAL_ITEMS = buildStorageItems({ Opener: [buildSet("1")], Ballad: [buildSet("2")] });

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...["addSong", "importSong", "renameSong", "moveSong", "deleteSong", "updateSettings"],
    ...["addSet", "editSet", "pasteSets", "deleteSet", "deleteSet", "undoDelete", "undoDelete"],
    ...["recoverOrphans", "discardOrphans", "saveBook", "loadBook", "discardUnsavedEdits"],
  ),
  selector: fc.nat(11),
  isAwaited: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 16, size: "max" }),
  // Applied to storage calls in rotation.
  callBehaviors: fc.array(fc.constantFrom("succeed", "succeed", "delay", "delay", "throw"), {
    minLength: 7,
  }),
  crashWriteIndex: fc.nat(30),
});

/** Starts `action`, and returns its promise. Returns undefined if it has nothing to act on. */
function startAction(state, { type, selector }, uniqueId) {
  const { book, applyEdit } = state;
  const song = book.songs[selector % book.songs.length];
  const sets = book.setsBySongId[song?.id] ?? [];
  const set = sets[selector % sets.length];
  const createSet = (songId, number) => ({
    ...buildSet(String(number)),
    id: `${uniqueId}-${number}`,
    songId,
  });

  switch (type) {
    case "addSong":
      return applyEdit(edits.addSong(uniqueId, uniqueId));
    case "importSong":
      return applyEdit(edits.importSong(uniqueId, "Opener", [createSet(uniqueId, 1)]));
    case "renameSong":
      return song && applyEdit(edits.renameSong(song.id, uniqueId));
    case "moveSong":
      return song && applyEdit(edits.moveSong(song.id, 0));
    case "deleteSong":
      return song && applyEdit(edits.deleteSong(song.id));
    case "updateSettings":
      return applyEdit(edits.updateSettings({ [`side${(selector % 2) + 1}Name`]: uniqueId }));
    case "addSet":
      return song && applyEdit(edits.upsertSets(song.id, [createSet(song.id, selector % 4)]));
    case "editSet":
      return set && applyEdit(edits.upsertSets(song.id, [{ ...set, note: uniqueId }]));
    case "pasteSets": {
      const pastedSets = [selector, selector + 1].map((number) => createSet(song?.id, number));
      return song && applyEdit(edits.upsertSets(song.id, pastedSets));
    }
    case "deleteSet":
      return set && state.deleteSet(set);
    case "undoDelete":
      return state.deletedSet ? state.undoDelete() : undefined;
    case "recoverOrphans":
      return applyEdit(edits.recoverOrphanedSets);
    case "discardOrphans":
      return applyEdit(edits.discardOrphanedSets);
    default:
      return state[type]();
  }
}

/** Maps an id for each listed song, each of its sets and each setting to its serialized value. */
function flattenBook({ songs, setsBySongId, settings }) {
  const records = new Map(Object.entries(settings));
  for (const { id, title, position } of songs) {
    records.set(`song ${id}`, `${position} ${title}`);
    for (const set of setsBySongId[id] ?? []) records.set(`set ${set.id}`, set.note);
  }
  return records;
}

function injectFaults(storage, { callBehaviors, crashWriteIndex }) {
  let callCount = 0;
  let writeCount = 0;
  storage.onBeforeCall = async (method) => {
    const behavior = callBehaviors[callCount++ % callBehaviors.length];
    if (method === "setItem" || method === "removeItem") writeCount++;
    if (behavior === "delay") await new Promise(setImmediate);
    if (behavior === "throw" || writeCount > crashWriteIndex) throw new Error(`${method} failed`);
  };
}

/**
 * Runs `scenario` and restarts. A record's allowed values are its last acknowledged value and any
 * value that a later edit gave it. `undefined` means that the record does not exist.
 */
async function runScenario(scenario) {
  const { storage, getState, setState } = createTestStore(INITIAL_ITEMS);
  const changes = [...flattenBook(await loadPersistedBook(storage))].map(([recordId, value]) => ({
    recordId,
    value,
    isAcknowledged: true,
  }));

  const { applyEdit } = getState();
  async function applyAndRecordEdit(edit) {
    let editChanges = [];
    const errorMessage = await applyEdit((book) => {
      const result = edit(book);
      editChanges = "errorMessage" in result ? [] : diffBooks(book, result);
      changes.push(...editChanges);
      return result;
    });
    for (const change of editChanges) change.isAcknowledged = errorMessage === null;
    return errorMessage;
  }
  setState({ applyEdit: applyAndRecordEdit });

  injectFaults(storage, scenario);
  await getState().loadBook();
  const actionPromises = [];
  for (const [index, action] of scenario.actions.entries()) {
    actionPromises.push(startAction(getState(), action, `id-${index}`));
    if (action.isAwaited) await actionPromises.at(-1);
  }
  await Promise.all(actionPromises);

  const allowedValues = new Map();
  for (const { recordId, value, isAcknowledged } of changes) {
    const earlierValues = isAcknowledged ? [] : (allowedValues.get(recordId) ?? [undefined]);
    allowedValues.set(recordId, [...earlierValues, value]);
  }
  return { storage, allowedValues, book: await loadPersistedBook(storage) };
}

function diffBooks(oldBook, newBook) {
  const oldRecords = flattenBook(oldBook);
  const newRecords = flattenBook(newBook);
  return [...new Set([...oldRecords.keys(), ...newRecords.keys()])]
    .filter((recordId) => oldRecords.get(recordId) !== newRecords.get(recordId))
    .map((recordId) => ({ recordId, value: newRecords.get(recordId), isAcknowledged: false }));
}

function assertForAnyScenario(assertOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    assertOutcome(await runScenario(scenario));
  });
  return fc.assert(property, { numRuns: 1000 });
}

test("property: every acknowledged save and deletion survives a restart", () =>
  assertForAnyScenario(({ book, allowedValues }) => {
    const records = flattenBook(book);
    const violations = [...allowedValues].filter(
      ([recordId, values]) => !values.includes(records.get(recordId)),
    );
    expect(violations).toEqual([]);
  }));

test("property: every listed song has a stored set list", () =>
  assertForAnyScenario(({ book, storage }) => {
    expect(book.songs.filter(({ id }) => !storage.items.has(`sets:${id}`))).toEqual([]);
  }));

test("property: stored labels are unique within each song", () =>
  assertForAnyScenario(({ storage }) => {
    const setLists = [...storage.items].filter(([key]) => key.startsWith("sets:"));
    expect(setLists.filter(([, text]) => findDuplicateLabel(JSON.parse(text)))).toEqual([]);
  }));
