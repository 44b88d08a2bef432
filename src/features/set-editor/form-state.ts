import type { SetEntry } from "@/drill/set";

import { findPreviousSet, getInheritedValues, type Draft } from "./draft";

export type PadField = "counts" | "lrSteps" | "fbSteps";
type InheritedField = keyof ReturnType<typeof getInheritedValues>;

export interface FormState {
  readonly draft: Draft;
  /** The field that the number pad types into. */
  readonly activeField: PadField;
  /** If true, the next pad key replaces the value of `activeField` instead of appending to it. */
  readonly replacesOnNextKey: boolean;
  /** The fields that are updated from the previous set when the label changes. */
  readonly inheritedFields: readonly InheritedField[];
}

export const FRACTION_KEYS: Readonly<Record<string, string>> = {
  "¼": ".25",
  "½": ".5",
  "¾": ".75",
};
export const BACKSPACE = "Backspace";

/** Editing any field of a group stops the inheritance of that group's key. */
const FIELD_GROUPS: Readonly<Record<InheritedField, readonly (keyof Draft)[]>> = {
  counts: ["counts"],
  side: ["side", "yardLine", "lrSteps", "lrDir"],
  fbRef: ["fbRef", "fbSteps", "fbDir"],
};

function affectsGroup(changes: Partial<Draft>, group: InheritedField): boolean {
  return FIELD_GROUPS[group].some((field) => field in changes);
}

function isSideToSideComplete({ yardLine, lrSteps, lrDir }: Draft): boolean {
  if (yardLine === null || lrDir === null) return false;
  return lrDir === "on" || lrSteps !== "";
}

export function createFormState(draft: Draft, isNewSet: boolean): FormState {
  const inheritedFields: InheritedField[] = isNewSet ? ["counts", "side", "fbRef"] : [];
  return { draft, activeField: "lrSteps", replacesOnNextKey: true, inheritedFields };
}

export function applyChanges(state: FormState, changes: Partial<Draft>): FormState {
  const inheritedFields = state.inheritedFields.filter((field) => !affectsGroup(changes, field));
  return { ...state, draft: { ...state.draft, ...changes }, inheritedFields };
}

export function applyLabel(state: FormState, label: string, sets: readonly SetEntry[]): FormState {
  const values = getInheritedValues(findPreviousSet(label, sets));
  const changes = Object.fromEntries(state.inheritedFields.map((field) => [field, values[field]]));
  return { ...state, draft: { ...state.draft, ...changes, label } };
}

export function activateField(state: FormState, activeField: PadField): FormState {
  return { ...state, activeField, replacesOnNextKey: true };
}

/** Applies a tapped option. On clears the steps, and the next incomplete field becomes active. */
export function applyOption(state: FormState, option: Partial<Draft>): FormState {
  const changes = { ...option };
  if (option.lrDir === "on") changes.lrSteps = "";
  if (option.fbDir === "on") changes.fbSteps = "";
  const newState = applyChanges(state, changes);

  const needsFrontToBack = isSideToSideComplete(newState.draft) || affectsGroup(option, "fbRef");
  const activeField = needsFrontToBack ? "fbSteps" : "lrSteps";
  const isFieldUnchanged = activeField === state.activeField && !(activeField in option);
  return isFieldUnchanged ? newState : activateField(newState, activeField);
}

/** Sets the text of `field`. Entering steps deselects On. */
export function applyNumberText(state: FormState, field: PadField, text: string): FormState {
  let changes: Partial<Draft> = { [field]: text };
  if (field !== "counts" && text !== "") {
    const directionField = field === "lrSteps" ? "lrDir" : "fbDir";
    if (state.draft[directionField] === "on") changes = { ...changes, [directionField]: null };
  }
  return { ...applyChanges(state, changes), activeField: field, replacesOnNextKey: false };
}

export function applyPadKey(state: FormState, key: string): FormState {
  const text = state.replacesOnNextKey ? "" : state.draft[state.activeField];
  return applyNumberText(state, state.activeField, getTextAfterKey(text, key));
}

function getTextAfterKey(text: string, key: string): string {
  const integerPart = text.replace(/[.,].*/, "");
  // One key enters a fraction, so one backspace deletes it.
  if (key === BACKSPACE) return integerPart === text ? text.slice(0, -1) : integerPart;
  const fraction = FRACTION_KEYS[key];
  return fraction ? (integerPart || "0") + fraction : text + key;
}
