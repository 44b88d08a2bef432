import { useState } from "react";

import { formatQuantity } from "@/drill/text";
import { useSave } from "@/hooks/use-save";
import { deleteSong } from "@/state/edits";
import { useHasSetsReadError, useSets } from "@/state/use-store";
import { DialogActions } from "@/ui/dialog";
import { ErrorNotice } from "@/ui/notice";
import { Text } from "@/ui/text";

interface Props {
  readonly songId: string;
  onClose(): void;
}

export function DeleteConfirmation({ songId, onClose }: Props) {
  const hasReadError = useHasSetsReadError(songId);
  const setCountText = formatQuantity(useSets(songId).length, "set");
  // Captured on mount, because after a failed write the song is no longer in memory.
  const [setsDescription] = useState(
    hasReadError ? "sets, including those that couldn't be read" : setCountText,
  );
  const { saveEdit, saveError } = useSave();
  return (
    <>
      <Text>{`This deletes the song and its ${setsDescription}. It can't be undone.`}</Text>
      <ErrorNotice message={saveError} />
      <DialogActions
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => saveEdit(deleteSong(songId), onClose)}
        onCancel={onClose}
      />
    </>
  );
}
