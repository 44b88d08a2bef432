import { useState } from "react";

import { formatQuantity } from "@/drill/text";
import { getOrphanedSongIds, getSets } from "@/state/book";
import { discardOrphanedSets, recoverOrphanedSets } from "@/state/edits";
import { SONGS_KEY } from "@/state/storage-keys";
import { useAppState, useApplyEdit } from "@/state/use-store";
import { Dialog, DialogActions } from "@/ui/dialog";
import { Notice, NoticeButton } from "@/ui/notice";
import { Text } from "@/ui/text";

export function OrphanedSetsNotice() {
  const book = useAppState((state) => state.book);
  const songsReadError = useAppState((state) => state.readErrors[SONGS_KEY]);
  const applyEdit = useApplyEdit();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const setCount = getOrphanedSongIds(book).flatMap((songId) => getSets(book, songId)).length;
  if (setCount === 0 || songsReadError?.kind === "unreadable") return null;

  const setCountText = formatQuantity(setCount, "set");
  const closeDialog = () => setIsDialogOpen(false);
  return (
    <>
      <Notice kind="info" title={`Found ${setCountText} without a song.`} className="mb-2">
        <NoticeButton label="Recover" onPress={() => applyEdit(recoverOrphanedSets)} />
        <NoticeButton label="Discard" onPress={() => setIsDialogOpen(true)} />
      </Notice>
      {isDialogOpen && (
        <Dialog title={`Discard ${setCountText}?`} onClose={closeDialog}>
          <Text>{"This can't be undone. To look first, choose Recover instead."}</Text>
          <DialogActions
            confirmLabel="Discard"
            isDestructive
            onConfirm={() => applyEdit(discardOrphanedSets).then(closeDialog)}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
