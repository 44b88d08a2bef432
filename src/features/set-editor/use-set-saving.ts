import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { pickCoordinate } from "@/drill/coordinate";
import { findNextNumberLabel, findNextSubsetLabel } from "@/drill/label";
import { findHoldingSets, isSamePosition } from "@/drill/position";
import type { DrillSet } from "@/drill/set";
import { useSave } from "@/hooks/use-save";
import { upsertSets } from "@/state/edits";
import { useSets, useSettings } from "@/state/use-store";

import type { FormProps } from "./use-set-form";

type PostSaveAction = "close" | "nextNumber" | "nextSubset";

export interface HoldPrompt {
  readonly holdingSets: readonly DrillSet[];
  onMoveAll(): void;
  onMoveOne(): void;
  onCancel(): void;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

export function useSetSaving(songId: string, form: FormProps["form"], onClose: () => void) {
  const sets = useSets(songId);
  const { hashType } = useSettings();
  const { saveEdit, saveError } = useSave();
  const [holdPrompt, setHoldPrompt] = useState<HoldPrompt | null>(null);
  const lastSaveTimeRef = useRef(0);

  function saveSet(set: DrillSet, holdingSets: readonly DrillSet[], action: PostSaveAction) {
    setHoldPrompt(null);
    const movedSets = holdingSets.map((holdingSet) => ({ ...holdingSet, ...pickCoordinate(set) }));
    void saveEdit(upsertSets(songId, [set, ...movedSets]), () => {
      lastSaveTimeRef.current = Date.now();
      if (action === "close") return onClose();
      const findNextLabel = action === "nextNumber" ? findNextNumberLabel : findNextSubsetLabel;
      form.startNextSet(set, findNextLabel(set, form.otherSets));
    });
  }

  function submitForm(action: PostSaveAction) {
    const { setId, storedSet, validation, isDirty } = form;
    // The second tap of a double tap would submit the next set's empty form.
    const isDoubleTap = Date.now() - lastSaveTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (action === "nextNumber" && isDoubleTap && !isDirty) return;
    Keyboard.dismiss();
    if (!validation.entry) return form.showErrors();

    const set = { id: setId, songId, ...validation.entry };
    const hasMoved = storedSet && !isSamePosition(storedSet, set, hashType);
    const holdingSets = hasMoved ? findHoldingSets(storedSet, sets, hashType) : [];
    if (holdingSets.length === 0) return saveSet(set, [], action);
    setHoldPrompt({
      holdingSets,
      onMoveAll: () => saveSet(set, holdingSets, action),
      onMoveOne: () => saveSet(set, [], action),
      onCancel: () => setHoldPrompt(null),
    });
  }

  return { submitForm, saveError, holdPrompt };
}
