import { ScrollView } from "react-native";

import { formatLabel } from "@/drill/label";
import { useAppState } from "@/state/use-store";
import { Dialog } from "@/ui/dialog";

import { useSelection } from "../selection-context";
import { useNextSong } from "../use-next-song";
import { MoveInRow, MoveOutRow, NextSongRow } from "./move-rows";
import { NoteRow } from "./note-row";

/** The note and both moves, without truncation. */
export function DetailsSheet({ onClose }: { onClose(): void }) {
  const { current } = useSelection();
  const nextSong = useNextSong();
  const selectSet = useAppState((state) => state.selectSet);
  return (
    <Dialog isSheet title={`Set ${formatLabel(current)}`} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-2 p-4">
        <NoteRow />
        <MoveInRow />
        {nextSong ? (
          <NextSongRow
            song={nextSong}
            onPress={() => {
              selectSet(nextSong.id, 0);
              onClose();
            }}
          />
        ) : (
          <MoveOutRow />
        )}
      </ScrollView>
    </Dialog>
  );
}
