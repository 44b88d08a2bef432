import type { ReactNode } from "react";
import { View } from "react-native";

import { Diagram } from "@/components/diagram";
import { buildCloseUpScene } from "@/diagram/close-up-scene";
import type { Markers } from "@/diagram/markers";
import { FIELD_ASPECT_RATIO } from "@/diagram/overview-scenes";
import { HASH_TYPES } from "@/drill/field";
import { HASH_TYPE_NAMES } from "@/drill/format";
import { updateSettings } from "@/state/edits";
import { useApplyEdit, useSettings } from "@/state/use-store";
import { SegmentedControl } from "@/ui/choices";
import { EmptyState } from "@/ui/empty-state";
import { Text } from "@/ui/text";

const ILLUSTRATION_MARKERS: Markers = {
  previous: { label: "4", point: { x: 56, y: 36 } },
  current: { label: "4a", point: { x: 68, y: 24 } },
  next: { label: "5", point: { x: 84, y: 34 } },
};
const HASH_OPTIONS = HASH_TYPES.map((value) => ({ value, label: HASH_TYPE_NAMES[value] }));

/** The empty Song List. It changes the hash type without confirmation, because no set exists. */
export function Welcome({ children }: { readonly children: ReactNode }) {
  const settings = useSettings();
  const applyEdit = useApplyEdit();
  return (
    <EmptyState
      illustration={
        <Diagram
          buildScene={(size) =>
            buildCloseUpScene(ILLUSTRATION_MARKERS, size, settings, { showHalfway: true })
          }
          className="w-full rounded-card border border-border"
          style={{ aspectRatio: FIELD_ASPECT_RATIO }}
        />
      }
      title="Yardmark"
      detail="No songs yet — add your first song."
    >
      <View className="gap-2">
        <Text variant="section" color="muted" className="text-center">
          Which hashes does your band use?
        </Text>
        <SegmentedControl
          label="Hashes"
          options={HASH_OPTIONS}
          value={settings.hashType}
          onChange={(hashType) => void applyEdit(updateSettings({ hashType }))}
        />
      </View>
      {children}
    </EmptyState>
  );
}
