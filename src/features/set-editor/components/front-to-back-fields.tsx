import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { View } from "react-native";

import { REFERENCES } from "@/drill/field";
import { formatCoordinateParts } from "@/drill/format";
import { getFieldPartName } from "@/drill/settings";
import { useSettings } from "@/state/use-store";
import { SegmentedControl } from "@/ui/choices";

import type { FormProps } from "../use-set-form";
import { AxisHeading } from "./axis-heading";
import { CoordinateError } from "./coordinate-error";
import { PadInput } from "./pad-input";

const DIRECTION_OPTIONS = [
  { value: "infront", label: "In front" },
  { value: "on", label: "On" },
  { value: "behind", label: "Behind" },
] as const;

export function FrontToBackFields({ form }: FormProps) {
  const { draft, validation, selectOption } = form;
  const names = useSettings();
  const summary = validation.hasFrontToBack
    ? formatCoordinateParts(validation.coordinate, names, "long").frontToBack
    : `… ${getFieldPartName(draft.fbRef, names)}`;

  return (
    <>
      <AxisHeading icon={ArrowUpDown} title="Front to back" summary={summary} />
      <View className="flex-row gap-1">
        <PadInput form={form} field="fbSteps" />
        <SegmentedControl
          label="Front to back direction"
          options={DIRECTION_OPTIONS}
          value={draft.fbDir}
          onChange={(fbDir) => selectOption({ fbDir })}
          className="flex-1"
        />
      </View>
      <SegmentedControl
        label="Reference"
        options={REFERENCES.map((value) => ({ value, label: getFieldPartName(value, names) }))}
        value={draft.fbRef}
        onChange={(fbRef) => selectOption({ fbRef })}
      />
      <CoordinateError form={form} field="fbSteps" />
    </>
  );
}
