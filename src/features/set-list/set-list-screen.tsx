import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Footprints from "lucide-react-native/icons/footprints";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import type { SongProps } from "@/components/song-route";
import { UndoToast } from "@/components/undo-toast";
import { getExportPath, getNewSetPath, getPastePath, navigateHome } from "@/hooks/navigation";
import { useShareSong } from "@/hooks/use-share-song";
import { useSets } from "@/state/use-store";
import { Button, IconButton } from "@/ui/button";
import { Header } from "@/ui/header";
import { ErrorNotice } from "@/ui/notice";
import { Screen } from "@/ui/screen";

import { NoSets } from "./components/no-sets";
import { SetRows } from "./components/set-rows";
import { useOpenStepper } from "./use-open-stepper";

export function SetListScreen({ song }: SongProps) {
  const sets = useSets(song.id);
  const openStepper = useOpenStepper(song.id);
  const { shareSong, shareError } = useShareSong(song);
  const isEmpty = sets.length === 0;

  return (
    <Screen
      isAboveTabs
      layout="column"
      header={
        <Header title={song.title} onBack={navigateHome}>
          <IconButton
            label="Paste a sheet"
            icon={ClipboardPaste}
            color="accent"
            onPress={() => router.navigate(getPastePath(song.id))}
          />
          <IconButton
            label="Export PDF"
            icon={Printer}
            color="accent"
            disabled={isEmpty}
            onPress={() => router.navigate(getExportPath(song.id))}
          />
          <IconButton label="Share song" icon={Share} color="accent" onPress={shareSong} />
        </Header>
      }
      footer={
        <>
          <ErrorNotice message={shareError} />
          <View className="flex-row gap-2">
            <Button
              label="Add set"
              preset={isEmpty ? "primary" : "soft"}
              icon={Plus}
              className="flex-5"
              onPress={() => router.navigate(getNewSetPath(song.id))}
            />
            <Button
              label="Step through"
              icon={Footprints}
              disabled={isEmpty}
              className="flex-6"
              onPress={openStepper}
            />
          </View>
        </>
      }
    >
      {isEmpty ? <NoSets songId={song.id} /> : <SetRows songId={song.id} sets={sets} />}
      <UndoToast songId={song.id} />
    </Screen>
  );
}
