import { useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { shallow } from "zustand/shallow";

import { BESIDE_50_MESSAGE } from "@/drill/coordinate";
import { findNextNumberLabel, formatLabel, type Label } from "@/drill/label";
import { pickSetEntry, type DrillSet } from "@/drill/set";
import { useServices } from "@/services/services-context";
import { getSets } from "@/state/book";
import { useAppStore, useSets } from "@/state/use-store";

import { createDraftFromSet, createNewDraft, findPreviousSet, type Draft } from "./draft";
import {
  activateField,
  applyChanges,
  applyLabel,
  applyNumberText,
  applyOption,
  applyPadKey,
  createFormState,
  type FormState,
  type PadField,
} from "./form-state";
import { validateDraft, type DraftErrors } from "./validate-draft";

/** The state of editing one set. Save & next replaces it. */
interface EditorState extends FormState {
  /** Assigned when the form opens, which makes saving idempotent. */
  readonly setId: string;
  readonly isNew: boolean;
  readonly initialDraft: Draft;
  readonly failedSubmitCount: number;
  readonly lastSavedSet: DrillSet | null;
}

function createEditorState(setId: string, initialDraft: Draft, isNew: boolean): EditorState {
  const formState = createFormState(initialDraft, isNew);
  return { ...formState, setId, isNew, initialDraft, failedSubmitCount: 0, lastSavedSet: null };
}

/** Returns the errors that are shown before the first submit. */
function getImmediateErrors({ yardLine }: DraftErrors): DraftErrors {
  return yardLine === BESIDE_50_MESSAGE ? { yardLine } : {};
}

export function useSetForm(songId: string, existingSet: DrillSet | undefined) {
  const { generateId } = useServices();
  const store = useAppStore();
  const sets = useSets(songId);

  function createNewSetState(label: Label | null): EditorState {
    // Read from the store, because `sets` is stale in the callback that follows a save.
    const latestSets = getSets(store.getState().book, songId);
    const draft = createNewDraft(label ? formatLabel(label) : "", latestSets);
    return createEditorState(generateId(), draft, true);
  }

  const [state, setState] = useState(() =>
    existingSet
      ? createEditorState(existingSet.id, createDraftFromSet(existingSet), false)
      : createNewSetState(findNextNumberLabel(sets.at(-1) ?? { number: 0, suffix: "" }, sets)),
  );
  const { setId, draft } = state;
  const otherSets = useMemo(() => sets.filter((set) => set.id !== setId), [sets, setId]);
  const storedSet = useMemo(() => sets.find((set) => set.id === setId), [sets, setId]);
  const validation = validateDraft(draft, otherSets);
  const matchesStoredSet = storedSet && shallow(validation.entry, pickSetEntry(storedSet));

  const updateForm = (reducer: (formState: FormState) => FormState) =>
    setState((oldState) => ({ ...oldState, ...reducer(oldState) }));

  return {
    ...state,
    storedSet,
    otherSets,
    previousSet: findPreviousSet(draft.label, otherSets),
    validation,
    errors: state.failedSubmitCount > 0 ? validation.errors : getImmediateErrors(validation.errors),
    isDirty: !shallow(draft, state.initialDraft) && !matchesStoredSet,

    setLabel: (label: string) => updateForm((form) => applyLabel(form, label, otherSets)),
    setNote: (note: string) => updateForm((form) => applyChanges(form, { note })),
    setNumberText: (field: PadField, text: string) =>
      updateForm((form) => applyNumberText(form, field, text)),
    pressPadKey: (key: string) => updateForm((form) => applyPadKey(form, key)),
    focusField: (field: PadField) => updateForm((form) => activateField(form, field)),
    selectOption(option: Partial<Draft>) {
      Keyboard.dismiss();
      updateForm((form) => applyOption(form, option));
    },
    showErrors: () => setState({ ...state, failedSubmitCount: state.failedSubmitCount + 1 }),
    startNextSet: (lastSavedSet: DrillSet, label: Label | null) =>
      setState({ ...createNewSetState(label), lastSavedSet }),
  };
}

export interface FormProps {
  readonly form: ReturnType<typeof useSetForm>;
}
