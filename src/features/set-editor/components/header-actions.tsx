import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { Pressable } from "react-native";

import { formatLabel, parseLabel } from "@/drill/label";
import { useAppState } from "@/state/use-store";
import { getToggleClasses } from "@/ui/checkable";
import { Icon, type IconComponent } from "@/ui/icon";
import { Text, type TextColor } from "@/ui/text";

import { createCoordinateDraft } from "../draft";
import { getToggledLabel } from "../subset";
import type { FormProps } from "../use-set-form";

export function NewSetActions({ form }: FormProps) {
  const { draft, previousSet, otherSets, lastSavedSet } = form;
  const toggledLabel = getToggledLabel(draft.label, otherSets, lastSavedSet);
  return (
    <>
      <PillButton
        label="Subset"
        isOn={Boolean(parseLabel(draft.label)?.suffix)}
        onPress={toggledLabel && (() => form.setLabel(formatLabel(toggledLabel)))}
      />
      <PillButton
        label="Same spot"
        icon={Copy}
        onPress={previousSet && (() => form.selectOption(createCoordinateDraft(previousSet)))}
      />
    </>
  );
}

interface ExistingSetActionsProps extends FormProps {
  onAddSubset(): void;
  onDeleted(): void;
}

export function ExistingSetActions({ form, onAddSubset, onDeleted }: ExistingSetActionsProps) {
  const { storedSet } = form;
  const deleteSet = useAppState((state) => state.deleteSet);
  return (
    <>
      <PillButton label="Add subset" onPress={onAddSubset} />
      <PillButton
        label="Delete"
        icon={Trash}
        color="danger"
        onPress={storedSet && (() => deleteSet(storedSet).then(onDeleted))}
      />
    </>
  );
}

interface PillButtonProps {
  readonly label: string;
  readonly icon?: IconComponent;
  readonly color?: TextColor;
  readonly isOn?: boolean;
  /** The button is disabled if this is null or undefined. */
  readonly onPress?: (() => unknown) | null;
}

function PillButton({
  label,
  icon,
  isOn,
  color = isOn ? "accent" : "text",
  onPress,
}: PillButtonProps) {
  return (
    <Pressable
      role="button"
      aria-pressed={isOn}
      // `aria-pressed` is web-only, so native screen readers need `accessibilityState`.
      accessibilityState={{ selected: isOn }}
      disabled={!onPress}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-full px-3 active:opacity-70 ${getToggleClasses(isOn ?? false)} ${onPress ? "" : "opacity-50"}`}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="strong" color={color} limitScaling>
        {label}
      </Text>
    </Pressable>
  );
}
