import { useState } from "react";

import type { Song } from "@/drill/song";
import { renameSong } from "@/state/edits";
import { Dialog } from "@/ui/dialog";

import { DeleteConfirmation } from "./delete-confirmation";
import { SongMenu } from "./song-menu";
import { TitleForm } from "./title-form";

interface Props {
  readonly song: Song;
  onClose(): void;
}

/** All three pages share one `Modal`, because iOS cannot present one while dismissing another. */
export function SongOptions({ song, onClose }: Props) {
  const [page, setPage] = useState<"menu" | "rename" | "delete">("menu");
  const titles = { menu: song.title, rename: "Rename song", delete: `Delete “${song.title}”?` };
  return (
    <Dialog title={titles[page]} isSheet={page === "menu"} onClose={onClose}>
      {page === "menu" && <SongMenu song={song} onNavigate={setPage} onClose={onClose} />}
      {page === "rename" && (
        <TitleForm
          initialTitle={song.title}
          createEdit={(title) => renameSong(song.id, title)}
          onClose={onClose}
        />
      )}
      {page === "delete" && <DeleteConfirmation songId={song.id} onClose={onClose} />}
    </Dialog>
  );
}
