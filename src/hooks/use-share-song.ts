import { useState } from "react";

import { createFileName, type Song } from "@/drill/song";
import { SONG_FILE_EXTENSION, serializeSongFile } from "@/drill/song-file";
import { useServices } from "@/services/services-context";
import { useHasSetsReadError, useSets, useSettings } from "@/state/use-store";
import { useExclusiveTask } from "@/ui/use-exclusive-task";

export function useShareSong({ id, title }: Song) {
  const { files } = useServices();
  const sets = useSets(id);
  const hasReadError = useHasSetsReadError(id);
  const { hashType } = useSettings();
  const { runExclusive } = useExclusiveTask();
  const [shareError, setShareError] = useState<string | null>(null);

  const shareSong = (onShared?: () => void) =>
    runExclusive(async () => {
      if (hasReadError) return setShareError("This song can't be shared while sets are missing.");
      try {
        const name = createFileName(title, SONG_FILE_EXTENSION);
        const uri = await files.writeTempFile(name, serializeSongFile({ title, sets, hashType }));
        await files.shareFile({ uri, name, mimeType: "application/json" });
        setShareError(null);
        onShared?.();
      } catch {
        setShareError("Couldn't share the song. Try again.");
      }
    });

  return { shareSong, shareError };
}
