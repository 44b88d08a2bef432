import { router } from "expo-router";
import FileMusic from "lucide-react-native/icons/file-music";
import FolderOpen from "lucide-react-native/icons/folder-open";

import { SONG_FILE_EXTENSION } from "@/drill/song-file";
import { PATHS, getSongPath, navigateBack } from "@/hooks/navigation";
import { Button, ButtonStack } from "@/ui/button";
import { EmptyStateIcon, EmptyState } from "@/ui/empty-state";
import { Header } from "@/ui/header";
import { Notice, NoticeButton } from "@/ui/notice";
import { Screen } from "@/ui/screen";

import { ImportedSongSummary } from "./components/imported-song-summary";
import { useImport } from "./use-import";

export function ImportScreen() {
  const { importedSong, importError, isBusy, chooseFile } = useImport();
  return (
    <Screen
      header={<Header title="Import a song" onClose={() => navigateBack(PATHS.songs)} />}
      footer={
        <>
          {importError && (
            <Notice kind="error" title={importError.title} detail={importError.detail}>
              {importError.retrySave && (
                <NoticeButton label="Try again" onPress={importError.retrySave} />
              )}
            </Notice>
          )}
          <ButtonStack>
            {importedSong && (
              <Button
                label="Open song"
                className="grow"
                onPress={() =>
                  router.dismissTo(getSongPath(importedSong.songId), { withAnchor: true })
                }
              />
            )}
            <Button
              label="Choose file"
              preset={importedSong ? "soft" : "primary"}
              icon={FolderOpen}
              isBusy={isBusy}
              className="grow"
              onPress={chooseFile}
            />
          </ButtonStack>
        </>
      }
    >
      {importedSong ? (
        <ImportedSongSummary key={importedSong.songId} {...importedSong} />
      ) : (
        <EmptyState
          illustration={<EmptyStateIcon icon={FileMusic} />}
          title="Were you sent a song?"
          detail={`A song file holds one song's sets. It comes from Share song on another phone, and its name ends in .${SONG_FILE_EXTENSION}. Save it to this device, then choose it here.`}
        />
      )}
    </Screen>
  );
}
