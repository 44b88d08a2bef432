import { buildSet } from "@test/builders";

import { createNewDraft } from "../draft";
import {
  activateField,
  applyLabel,
  applyOption,
  applyPadKey,
  createFormState,
} from "../form-state";

const SETS = [buildSet("1", 0, "S2 on 30 · on BH"), buildSet("5", 12, "S1 on 20 · on FSL")];
const NEW_FORM = createFormState(createNewDraft("6", SETS), true);

/** Applies each input in order. A string is a pad key, and an object is an option. */
function applyInputs(inputs, initialState = NEW_FORM) {
  return inputs.reduce(
    (state, input) =>
      typeof input === "string" ? applyPadKey(state, input) : applyOption(state, input),
    initialState,
  );
}

test("the first set defaults to 0 counts, Side 1 and the front hash", () => {
  expect(createNewDraft("1", [])).toMatchObject({ counts: "0", side: "S1", fbRef: "frontHash" });
});

test("a new set does not inherit the yard line", () => {
  expect(NEW_FORM.draft.yardLine).toBeNull();
});

test("inherited values follow the label", () => {
  const { draft } = applyLabel(NEW_FORM, "2", SETS);
  expect(draft).toMatchObject({ counts: "16", side: "S2", fbRef: "backHash" });
});

test("an edited value does not follow the label", () => {
  expect(applyLabel(applyInputs([{ counts: "8" }]), "2", SETS).draft.counts).toBe("8");
});

test.each([
  [["2", { lrDir: "outside" }, { yardLine: 35 }, "4"]],
  [[{ yardLine: 35 }, "2", { lrDir: "outside" }, "4"]],
])("the pad moves to fbSteps once side to side is complete: %j", (inputs) => {
  expect(applyInputs(inputs).draft).toMatchObject({ lrSteps: "2", fbSteps: "4" });
});

test("the pad does not move while a number is being typed", () => {
  const { draft } = applyInputs([{ yardLine: 35 }, { lrDir: "inside" }, "2", "½"]);
  expect(draft).toMatchObject({ lrSteps: "2.5", fbSteps: "" });
});

test("a front to back option activates fbSteps", () => {
  expect(applyInputs([{ fbRef: "backHash" }]).activeField).toBe("fbSteps");
});

test("the first key after focus replaces the value", () => {
  expect(applyInputs(["2", "4"], activateField(NEW_FORM, "counts")).draft.counts).toBe("24");
});

test("selecting On clears the steps", () => {
  expect(applyInputs(["2", { lrDir: "on" }]).draft.lrSteps).toBe("");
});

test("typing steps deselects On", () => {
  expect(applyInputs([{ lrDir: "on" }, "2"]).draft.lrDir).toBeNull();
});

test("one backspace deletes a fraction", () => {
  expect(applyInputs(["2", "¾", "Backspace"]).draft.lrSteps).toBe("2");
});
