import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { View } from "react-native";

import { SIDES, YARD_LINES } from "@/drill/field";
import { formatCoordinateParts } from "@/drill/format";
import { getFieldPartName } from "@/drill/settings";
import { joinWithDots } from "@/drill/text";
import { useSettings } from "@/state/use-store";
import { NumberChip, SegmentedControl } from "@/ui/choices";
import { Text } from "@/ui/text";

import type { FormProps } from "../use-set-form";
import { AxisHeading } from "./axis-heading";
import { CoordinateError } from "./coordinate-error";
import { PadInput } from "./pad-input";

const DIRECTION_OPTIONS = [
  { value: "inside", label: "Inside" },
  { value: "on", label: "On" },
  { value: "outside", label: "Outside" },
] as const;
/** Each row has six cells, and the caption occupies the first cell of the first row. */
const FIRST_ROW_CHIP_COUNT = 5;

export function SideToSideFields({ form }: FormProps) {
  const { draft, validation, selectOption } = form;
  const names = useSettings();
  const { side, sideToSide } = formatCoordinateParts(validation.coordinate, names, "long");
  const chips = YARD_LINES.map((yardLine) => (
    <NumberChip
      key={yardLine}
      value={yardLine}
      isChecked={yardLine === draft.yardLine}
      onPress={() => selectOption({ yardLine })}
    />
  ));

  return (
    <>
      <AxisHeading
        icon={ArrowLeftRight}
        title="Side to side"
        summary={joinWithDots(side, validation.hasSideToSide ? sideToSide : "…")}
      />
      <SegmentedControl
        label="Side"
        options={SIDES.map((value) => ({ value, label: getFieldPartName(value, names) }))}
        value={draft.side}
        onChange={(value) => selectOption({ side: value })}
      />
      <View className="flex-row gap-1">
        <PadInput form={form} field="lrSteps" />
        <SegmentedControl
          label="Side to side direction"
          options={DIRECTION_OPTIONS}
          value={draft.lrDir}
          onChange={(lrDir) => selectOption({ lrDir })}
          className="flex-1"
        />
      </View>
      <CoordinateError form={form} field="lrSteps" />
      <View role="radiogroup" aria-label="Yard line" className="gap-1">
        <View className="flex-row items-center gap-1">
          <Text variant="small" color="muted" limitScaling className="flex-1 text-center">
            Yard line
          </Text>
          {chips.slice(0, FIRST_ROW_CHIP_COUNT)}
        </View>
        <View className="flex-row gap-1">{chips.slice(FIRST_ROW_CHIP_COUNT)}</View>
      </View>
      <CoordinateError form={form} field="yardLine" />
    </>
  );
}
