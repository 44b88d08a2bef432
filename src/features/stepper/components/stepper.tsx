import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { UndoToast } from "@/components/undo-toast";
import { formatSetForScreenReader } from "@/drill/format";
import { useSettings } from "@/state/use-store";
import { useAnnouncement } from "@/ui/use-announcement";
import { useSafeAreaSize, useLayoutSize, useTextScale } from "@/ui/use-size";

import { getStepperLayout } from "../stepper-layout";
import { useKeepAwakeOnFocus } from "../use-keep-awake-on-focus";
import type { SelectionProps } from "../use-stepper-selection";
import { useZoom } from "../use-zoom";
import { FieldView } from "./field-view";
import { SetCard } from "./set-card";
import { StepButtons } from "./step-buttons";
import { Toolbar } from "./toolbar";

export function Stepper({ selection }: SelectionProps) {
  const settings = useSettings();
  const layout = getStepperLayout(useSafeAreaSize(), useTextScale(), settings);
  const [fieldSize, onFieldLayout] = useLayoutSize();
  const { zoom, cycleZoom } = useZoom(fieldSize, layout.isLandscape);
  useKeepAwakeOnFocus();
  useAnnouncement(useIsFocused() ? formatSetForScreenReader(selection.current, settings) : null);

  return (
    <View className={`flex-1 ${layout.isLandscape ? "flex-row" : ""}`}>
      <View className="flex-1">
        <Toolbar song={selection.song} zoom={zoom} onZoom={cycleZoom} />
        <View testID="field" onLayout={onFieldLayout} className="flex-1 overflow-hidden">
          {fieldSize && <FieldView selection={selection} size={fieldSize} zoom={zoom} />}
        </View>
        <UndoToast />
      </View>
      <View
        className={`gap-2 pb-2 ${layout.isLandscape ? "pt-2 pr-2 pl-1" : "self-center px-3"}`}
        style={{ width: layout.cardWidth }}
      >
        <SetCard selection={selection} layout={layout} />
        <StepButtons hasPrevious={Boolean(selection.previous)} hasNext={Boolean(selection.next)} />
      </View>
    </View>
  );
}
