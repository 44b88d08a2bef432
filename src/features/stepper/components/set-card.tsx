import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { Platform, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { formatLongCoordinate } from "@/drill/format";
import { formatStepSize } from "@/drill/move";
import { getEditSetPath } from "@/hooks/navigation";
import { useSettings } from "@/state/use-store";
import { IconButton } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

import type { StepperLayout } from "../stepper-layout";
import { useCardSwipe } from "../use-card-swipe";
import type { SelectionProps } from "../use-stepper-selection";
import { CardDetails } from "./card-details";
import { DetailsSheet } from "./details-sheet";
import { Dial } from "./dial";
import { GoToSet } from "./go-to-set";

// Web only: on a device, `useAnnouncement` already announces each step.
const LIVE_REGION_PROPS =
  Platform.OS === "web" && ({ "aria-live": "polite", "aria-atomic": true } as const);

export function SetCard({
  selection,
  layout,
}: SelectionProps & { readonly layout: StepperLayout }) {
  const { current, moveIn } = selection;
  const coordinateLines = formatLongCoordinate(current, useSettings());
  const coordinateStyle = layout.getCoordinateStyle(coordinateLines);
  const { swipeGesture, runUnlessSwiped } = useCardSwipe();
  const [openDialog, setOpenDialog] = useState<"goToSet" | "details" | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View
          testID="set-card"
          collapsable={false}
          className={`rounded-dialog border border-border bg-raised px-3.5 pt-2.5 pb-1 ${layout.isLandscape ? "flex-1 overflow-hidden" : ""}`}
        >
          <View {...LIVE_REGION_PROPS}>
            <View className="mb-1 flex-row items-center justify-between">
              <Dial
                selection={selection}
                onPress={() => runUnlessSwiped(() => setOpenDialog("goToSet"))}
              />
              <LabeledValue label="Counts" value={String(current.counts)} className="w-12" />
              <LabeledValue
                label="Step size"
                value={(moveIn && formatStepSize(moveIn)) ?? "–"}
                className="w-27"
              />
              <View className="-mr-2">
                <IconButton
                  label="Edit set"
                  icon={Pencil}
                  color="muted"
                  onPress={() => runUnlessSwiped(() => router.navigate(getEditSetPath(current)))}
                />
              </View>
            </View>
            {[ArrowLeftRight, ArrowUpDown].map((icon, lineIndex) => (
              <View
                key={lineIndex}
                className="flex-row items-center gap-2"
                style={{ minHeight: layout.coordinateHeight }}
              >
                <Icon icon={icon} color="muted" size={20} />
                <Text variant="strongSpan" className="flex-1" style={coordinateStyle}>
                  {coordinateLines[lineIndex]}
                </Text>
              </View>
            ))}
          </View>
          <CardDetails
            selection={selection}
            layout={layout}
            runUnlessSwiped={runUnlessSwiped}
            onExpand={() => setOpenDialog("details")}
          />
        </View>
      </GestureDetector>
      {openDialog === "goToSet" && <GoToSet selection={selection} onClose={closeDialog} />}
      {openDialog === "details" && <DetailsSheet selection={selection} onClose={closeDialog} />}
    </>
  );
}

const SINGLE_LINE_PROPS = { limitScaling: true, numberOfLines: 1, adjustsFontSizeToFit: true };

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly className: string;
}

function LabeledValue({ label, value, className }: LabeledValueProps) {
  return (
    <View className={className}>
      <Text variant="small" color="muted" {...SINGLE_LINE_PROPS}>
        {label}
      </Text>
      <Text variant="titleSpan" {...SINGLE_LINE_PROPS} className="text-[21px] leading-[28px]">
        {value}
      </Text>
    </View>
  );
}
