import { router } from "expo-router";

import { RouteDiagram } from "@/components/route-diagram";
import { UndoToast } from "@/components/undo-toast";
import { PATHS } from "@/hooks/navigation";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Header } from "@/ui/header";
import { Screen } from "@/ui/screen";

import { Stepper } from "./components/stepper";
import { useStepperSelection } from "./use-stepper-selection";

export function StepperScreen() {
  const selection = useStepperSelection();
  if (selection) return <Stepper selection={selection} />;

  return (
    <Screen isAboveTabs header={<Header title="Field" />}>
      <EmptyState
        illustration={<RouteDiagram sets={[]} />}
        title="Nothing to march yet"
        detail="Add sets to a song, then step through them here."
      >
        <Button label="Go to Songs" onPress={() => router.navigate(PATHS.songs)} />
      </EmptyState>
      <UndoToast />
    </Screen>
  );
}
