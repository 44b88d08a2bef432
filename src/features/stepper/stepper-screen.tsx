import { router } from "expo-router";

import { RouteDiagram } from "@/components/route-diagram";
import { UndoToast } from "@/components/undo-toast";
import { PATHS } from "@/hooks/navigation";
import { findSong } from "@/state/book";
import { useAppState } from "@/state/use-store";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Header } from "@/ui/header";
import { Screen } from "@/ui/screen";

import { Stepper } from "./components/stepper";

export function StepperScreen() {
  const song = useAppState(({ book, stepper }) => findSong(book, stepper.songId));
  if (song) return <Stepper song={song} />;

  return (
    <Screen isAboveTabs header={<Header title="Field" />}>
      <EmptyState
        illustration={<RouteDiagram sets={[]} />}
        title="Nothing to march yet"
        detail="Once a song has sets, you can step through them here on the field."
      >
        <Button label="Go to Songs" onPress={() => router.navigate(PATHS.songs)} />
      </EmptyState>
      <UndoToast />
    </Screen>
  );
}
