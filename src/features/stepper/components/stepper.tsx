import { View } from "react-native";

import type { SongProps } from "@/components/song-route";
import { UndoToast } from "@/components/undo-toast";
import { useSettings } from "@/state/use-store";
import { Screen } from "@/ui/screen";
import { useLayoutSize, useSafeAreaSize, useTextScale } from "@/ui/use-size";

import { SelectionProvider } from "../selection-context";
import { getStepperLayout } from "../stepper-layout";
import { useKeepAwakeOnFocus } from "../use-keep-awake-on-focus";
import { useZoom } from "../use-zoom";
import { FieldView } from "./field-view";
import { SetCard } from "./set-card";
import { StepButtons } from "./step-buttons";
import { Toolbar } from "./toolbar";

export function Stepper({ song }: SongProps) {
  const layout = getStepperLayout(useSafeAreaSize(), useTextScale(), useSettings());
  const [fieldSize, onFieldLayout] = useLayoutSize();
  const { zoom, cycleZoom } = useZoom(fieldSize, layout.isLandscape);
  useKeepAwakeOnFocus();

  return (
    <Screen layout="wide" isAboveTabs>
      <View className={`flex-1 ${layout.isLandscape ? "flex-row" : ""}`}>
        <SelectionProvider song={song}>
          <View className="flex-1">
            <Toolbar song={song} zoom={zoom} onZoom={cycleZoom} />
            <View testID="field" onLayout={onFieldLayout} className="flex-1 overflow-hidden">
              {fieldSize && <FieldView size={fieldSize} zoom={zoom} />}
            </View>
            <UndoToast />
          </View>
          <View
            className={`gap-2 pb-2 ${layout.isLandscape ? "justify-center pt-2 pr-2 pl-1" : "self-center px-3"}`}
            style={{ width: layout.cardWidth }}
          >
            <SetCard layout={layout} />
            <StepButtons song={song} />
          </View>
        </SelectionProvider>
      </View>
    </Screen>
  );
}
