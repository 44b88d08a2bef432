import { useMemo, useState } from "react";

import { MAX_INPUT_MEGABYTES } from "@/drill/limits";
import {
  exceedsSizeLimit,
  serializeRows,
  splitSheet,
  type Performer,
} from "@/drill/sheet/split-sheet";
import { useServices } from "@/services/services-context";

/** A native `TextInput` becomes unresponsive with much longer values. */
const MAX_INPUT_TEXT_LENGTH = 20_000;
const TOO_LARGE_MESSAGE = `That text is larger than ${MAX_INPUT_MEGABYTES} MB. Copy only your own pages.`;

/** Holds the pasted text, its performers and the selected performer. */
export function useSheetText() {
  const { clipboard } = useServices();
  const [text, setText] = useState("");
  const [inputError, setInputError] = useState<string | null>(null);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const { performers, hashTypes } = useMemo(() => splitSheet(text), [text]);
  const selectedPerformer =
    performers.length === 1 ? performers[0] : performers.find(({ key }) => key === selectedKey);
  const inputText = useMemo(() => getInputText(text, selectedPerformer), [text, selectedPerformer]);

  function replaceText(newText: string) {
    const isTooLarge = exceedsSizeLimit(newText);
    setInputError(isTooLarge ? TOO_LARGE_MESSAGE : null);
    if (!isTooLarge) setText(newText);
  }

  async function pasteText() {
    try {
      const clipboardText = await clipboard.readText();
      if (clipboardText.trim() !== "") replaceText(clipboardText);
      else setInputError("There is no text to paste. Copy your sheet first.");
    } catch {
      setInputError("Couldn't read the clipboard. Paste into the box instead.");
    }
  }

  return {
    isEmpty: text.trim() === "",
    inputText,
    inputError,
    performers,
    selectedPerformer,
    hashTypes,
    replaceText,
    pasteText,
    selectPerformer: setSelectedKey,
  };
}

export type SheetText = ReturnType<typeof useSheetText>;

/** Returns `text` if it fits in the input, else the rows of `performer` if they fit, else null. */
function getInputText(text: string, performer: Performer | undefined): string | null {
  if (text.length <= MAX_INPUT_TEXT_LENGTH) return text;
  if (!performer) return null;
  const performerText = serializeRows(performer.rows);
  return performerText.length <= MAX_INPUT_TEXT_LENGTH ? performerText : null;
}
