import { useState } from "react";
import { Platform, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { LayoutProps } from "../stepper-layout";
import { useCardSwipe } from "../use-card-swipe";
import { CardDetails } from "./card-details";
import { CardHeader } from "./card-header";
import { CoordinateRows } from "./coordinate-rows";
import { DetailsSheet } from "./details-sheet";
import { GoToSet } from "./go-to-set";

// Web only: on a device, `useAnnouncement` already announces each step.
const LIVE_REGION_PROPS =
  Platform.OS === "web" && ({ "aria-live": "polite", "aria-atomic": true } as const);

export function SetCard({ layout }: LayoutProps) {
  const { swipeGesture, runUnlessSwiped } = useCardSwipe();
  const [openDialog, setOpenDialog] = useState<"goToSet" | "details" | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View
          testID="set-card"
          collapsable={false}
          className={`rounded-dialog border border-border bg-raised px-3.5 pt-2.5 pb-1 ${layout.isLandscape ? "max-h-90 flex-1 overflow-hidden" : ""}`}
        >
          <View {...LIVE_REGION_PROPS}>
            <CardHeader
              runUnlessSwiped={runUnlessSwiped}
              onGoToSet={() => setOpenDialog("goToSet")}
            />
            <CoordinateRows layout={layout} />
          </View>
          <CardDetails
            layout={layout}
            runUnlessSwiped={runUnlessSwiped}
            onExpand={() => setOpenDialog("details")}
          />
        </View>
      </GestureDetector>
      {openDialog === "goToSet" && <GoToSet onClose={closeDialog} />}
      {openDialog === "details" && <DetailsSheet onClose={closeDialog} />}
    </>
  );
}
