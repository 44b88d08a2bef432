import { router } from "expo-router";

import { RouteDiagram } from "@/components/route-diagram";
import { UndoToast } from "@/components/undo-toast";
import { PATHS } from "@/hooks/navigation";
import { useAppState } from "@/state/use-store";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Header } from "@/ui/header";
import { Screen } from "@/ui/screen";

import { Stepper } from "./components/stepper";
import { useStepperSelection } from "./use-stepper-selection";

/** Subscribes to the selection below `Screen`, so that a step does not render `Screen` again. */
function ConnectedStepper() {
  const selection = useStepperSelection();
  return selection && <Stepper selection={selection} />;
}

export function StepperScreen() {
  const hasSelection = useAppState((state) => state.stepper.songId !== null);
  if (hasSelection) {
    return (
      <Screen layout="wide" isAboveTabs>
        <ConnectedStepper />
      </Screen>
    );
  }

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
