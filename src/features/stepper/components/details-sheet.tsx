import { Pressable, ScrollView } from "react-native";

import { formatLabel } from "@/drill/label";
import { useAppState } from "@/state/use-store";
import { Dialog } from "@/ui/dialog";

import type { SelectionProps } from "../use-stepper-selection";
import { MoveInRow, MoveOutRow } from "./move-rows";
import { NoteRow } from "./note-row";

/** The note and both moves, without truncation. */
export function DetailsSheet({ selection, onClose }: SelectionProps & { onClose(): void }) {
  const selectSet = useAppState((state) => state.selectSet);
  const { current, nextSong } = selection;
  const moveOutRow = <MoveOutRow selection={selection} />;
  return (
    <Dialog isSheet title={`Set ${formatLabel(current)}`} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-2 p-4">
        <NoteRow set={current} />
        <MoveInRow selection={selection} />
        {nextSong ? (
          <Pressable
            role="button"
            onPress={() => {
              selectSet(nextSong.id, 0);
              onClose();
            }}
            className="min-h-11 active:opacity-70"
          >
            {moveOutRow}
          </Pressable>
        ) : (
          moveOutRow
        )}
      </ScrollView>
    </Dialog>
  );
}
