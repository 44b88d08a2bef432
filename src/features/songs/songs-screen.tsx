import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import type { Song } from "@/drill/song";
import { PATHS } from "@/hooks/navigation";
import { useServices } from "@/services/services-context";
import { addSong } from "@/state/edits";
import { useSongs } from "@/state/use-store";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Header } from "@/ui/header";
import { Screen } from "@/ui/screen";

import { SongList } from "./components/song-list";
import { SongOptions } from "./components/song-options";
import { TitleForm } from "./components/title-form";
import { Welcome } from "./components/welcome";

export function SongsScreen() {
  const songs = useSongs();
  const { generateId } = useServices();
  const [newSongId, setNewSongId] = useState<string | null>(null);
  const [menuSong, setMenuSong] = useState<Song | null>(null);

  const isEmpty = songs.length === 0;
  const closeAddDialog = () => setNewSongId(null);
  const addButton = (
    <Button label="Add song" icon={Plus} onPress={() => setNewSongId(generateId())} />
  );

  return (
    <>
      <Screen
        isAboveTabs
        layout={isEmpty ? "scroll" : "column"}
        header={
          <Header title="Songs">
            <Button
              label="Import"
              preset="plain"
              icon={FileDown}
              onPress={() => router.navigate(PATHS.importSong)}
            />
          </Header>
        }
        footer={!isEmpty && addButton}
      >
        {isEmpty ? (
          <Welcome>{addButton}</Welcome>
        ) : (
          <SongList songs={songs} onOpenMenu={setMenuSong} />
        )}
      </Screen>
      {newSongId && (
        <Dialog title="New song" onClose={closeAddDialog}>
          <TitleForm createEdit={(title) => addSong(newSongId, title)} onClose={closeAddDialog} />
        </Dialog>
      )}
      {menuSong && <SongOptions song={menuSong} onClose={() => setMenuSong(null)} />}
    </>
  );
}
