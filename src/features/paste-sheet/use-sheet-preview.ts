import { useMemo, useState } from "react";

import {
  INVALID_LABEL_MESSAGE,
  compareLabels,
  formatLabel,
  parseLabel,
  sortByLabel,
} from "@/drill/label";
import { MAX_SETS_PER_SONG, TOO_MANY_SETS_MESSAGE } from "@/drill/limits";
import { parseRowLabel } from "@/drill/sheet/parse-row";
import { buildPreview } from "@/drill/sheet/preview";
import type { Performer } from "@/drill/sheet/split-sheet";
import { useSave } from "@/hooks/use-save";
import { useServices } from "@/services/services-context";
import { upsertSets } from "@/state/edits";
import { useSets, useSettings } from "@/state/use-store";

interface RangeText {
  readonly from?: string;
  readonly to?: string;
}

/** Previews the rows of `performer` against the song, and saves the valid ones. */
export function useSheetPreview(songId: string, performer: Performer | undefined) {
  const { generateId } = useServices();
  const names = useSettings();
  const songSets = useSets(songId);
  const { saveEdit, saveError } = useSave();
  const [rangeText, setRangeText] = useState<RangeText>({});
  // After a failed write, the sets with these ids remain in the store. A retry replaces them.
  const [submittedIds, setSubmittedIds] = useState<readonly string[]>([]);

  const existingSets = useMemo(() => {
    const excludedIds = new Set(submittedIds);
    return songSets.filter((set) => !excludedIds.has(set.id));
  }, [songSets, submittedIds]);
  const fullRange = useMemo(() => getFullRange(performer), [performer]);
  const items = useMemo(
    () => buildPreview(performer?.rows ?? [], names, existingSets, parseRange(rangeText)),
    [performer, names, existingSets, rangeText],
  );

  const entries = items.filter((item) => item.status === "ready").map((item) => item.entry);
  const exceedsSetLimit = existingSets.length + entries.length > MAX_SETS_PER_SONG;
  const limitError = exceedsSetLimit ? `${TOO_MANY_SETS_MESSAGE} Take fewer.` : null;

  function saveSets(onSaved: () => void) {
    const sets = entries.map((entry) => ({ id: generateId(), songId, ...entry }));
    setSubmittedIds((ids) => [...ids, ...sets.map((set) => set.id)]);
    return saveEdit(upsertSets(songId, sets, submittedIds), onSaved);
  }

  return {
    items,
    readyCount: entries.length,
    rangeText: { ...fullRange, ...rangeText },
    rangeError: validateRange(rangeText) ?? limitError,
    setRangeBound: (bound: keyof RangeText, text: string) =>
      setRangeText({ ...rangeText, [bound]: text }),
    saveSets,
    saveError,
  };
}

export type SheetPreview = ReturnType<typeof useSheetPreview>;

function getFullRange(performer: Performer | undefined) {
  const labels = (performer?.rows ?? []).map(parseRowLabel).filter((label) => label !== null);
  const labelTexts = sortByLabel(labels).map(formatLabel);
  return { from: labelTexts.at(0) ?? "", to: labelTexts.at(-1) ?? "" };
}

function parseRange({ from = "", to = "" }: RangeText) {
  return { from: parseLabel(from), to: parseLabel(to) };
}

function validateRange(rangeText: RangeText): string | null {
  const isInvalidLabel = (text = "") => text.trim() !== "" && !parseLabel(text);
  if (isInvalidLabel(rangeText.from) || isInvalidLabel(rangeText.to)) return INVALID_LABEL_MESSAGE;
  const { from, to } = parseRange(rangeText);
  return from && to && compareLabels(from, to) > 0 ? "From comes after To." : null;
}
