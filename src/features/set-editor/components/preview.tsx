import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { Diagram } from "@/components/diagram";
import { buildCloseUpScene } from "@/diagram/close-up-scene";
import { createMarker } from "@/diagram/markers";
import { isOnField } from "@/drill/field";
import { formatHashType, formatSetLine } from "@/drill/format";
import { formatLabel, parseLabel } from "@/drill/label";
import { isBigMove, createMove, formatStepSize } from "@/drill/move";
import { parseNumber } from "@/drill/numbers";
import { getPoint } from "@/drill/position";
import { useSettings } from "@/state/use-store";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";
import { useLayoutSize } from "@/ui/use-size";

import type { FormProps } from "../use-set-form";

/** Shows the draft position, the previous set and the step size between them. */
export function Preview({ form: { draft, validation, previousSet, lastSavedSet } }: FormProps) {
  const settings = useSettings();
  const { hashType, showHalfway } = settings;
  const [badgeSize, onBadgeLayout] = useLayoutSize();

  const point = getPoint(validation.coordinate, hashType);
  const label = parseLabel(draft.label);
  const hasPosition = draft.yardLine !== null && isOnField(point);
  const markers = {
    previous: previousSet && createMarker(previousSet, hashType),
    current: hasPosition ? { label: label ? formatLabel(label) : "?", point } : undefined,
  };
  const destination = { ...validation.coordinate, counts: parseNumber(draft.counts) ?? 0 };
  const move = previousSet && hasPosition ? createMove(previousSet, destination, hashType) : null;
  const stepSize = move && formatStepSize(move);
  const isBig = move !== null && isBigMove(move);

  return (
    <View className="flex-1 justify-center">
      <Diagram
        description="This set and the one before, on the field"
        buildScene={(size) =>
          buildCloseUpScene(markers, size, settings, {
            showHalfway,
            badgeSize: badgeSize ?? undefined,
          })
        }
        className="absolute inset-0"
      />
      <View onLayout={onBadgeLayout} className="self-end pr-1.5">
        <View
          className={`items-end rounded-lg border px-2 py-0.5 ${isBig ? "border-warning bg-warning-soft" : "border-border bg-raised"}`}
        >
          {stepSize && (
            <Text variant="smallStrong" color={isBig ? "warning" : "text"} limitScaling>
              {stepSize}
            </Text>
          )}
          {isBig && (
            <Text role="status" variant="caption" color="warning" limitScaling>
              Big move: check your entry
            </Text>
          )}
          <Text variant="span" color="muted" limitScaling className="text-[12px] leading-[16px]">
            {formatHashType(hashType)}
          </Text>
        </View>
      </View>
      {lastSavedSet && !hasPosition && (
        <SaveConfirmation text={`Saved ${formatSetLine(lastSavedSet, settings)}`} />
      )}
    </View>
  );
}

function SaveConfirmation({ text }: { readonly text: string }) {
  useAnnouncement(text);
  return (
    <View
      role="status"
      className="absolute inset-x-0 top-0 flex-row items-center gap-2 bg-accent-fill px-3 py-1"
    >
      <Icon icon={CircleCheck} color="on-fill" size={16} />
      <Text variant="smallStrong" color="on-fill" limitScaling className="flex-1">
        {text}
      </Text>
    </View>
  );
}
