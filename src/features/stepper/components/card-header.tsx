import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatStepSize } from "@/drill/move";
import { getEditSetPath } from "@/hooks/navigation";
import { IconButton } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { OverlayButton } from "@/ui/overlay-button";
import { Text } from "@/ui/text";

import { useSelection } from "../selection-context";
import type { SwipeGuardProps } from "../use-card-swipe";
import { Dial } from "./dial";

const SINGLE_LINE_PROPS = { limitScaling: true, numberOfLines: 1, adjustsFontSizeToFit: true };

export function CardHeader({
  runUnlessSwiped,
  onGoToSet,
}: SwipeGuardProps & { onGoToSet(): void }) {
  return (
    <View className="mb-1 flex-row items-center justify-between">
      <View testID="set-dial" className="flex-row items-center">
        <Dial />
        <Icon icon={ChevronDown} color="muted" size={18} />
        <OverlayButton label="Go to set" onPress={() => runUnlessSwiped(onGoToSet)} />
      </View>
      <LabeledValue label="Counts" className="w-12">
        <CountsValue />
      </LabeledValue>
      <LabeledValue label="Step size" className="w-27">
        <StepSizeValue />
      </LabeledValue>
      <View className="-mr-2">
        <EditSetButton runUnlessSwiped={runUnlessSwiped} />
      </View>
    </View>
  );
}

function CountsValue() {
  return useSelection().current.counts;
}

function StepSizeValue() {
  const { moveIn } = useSelection();
  return (moveIn && formatStepSize(moveIn)) ?? "–";
}

function EditSetButton({ runUnlessSwiped }: SwipeGuardProps) {
  const { current } = useSelection();
  const handlePress = () => runUnlessSwiped(() => router.navigate(getEditSetPath(current)));
  return <IconButton label="Edit set" icon={Pencil} color="muted" onPress={handlePress} />;
}

interface LabeledValueProps {
  readonly label: string;
  readonly className: string;
  readonly children: ReactNode;
}

function LabeledValue({ label, className, children }: LabeledValueProps) {
  return (
    <View className={className}>
      <Text variant="small" color="muted" {...SINGLE_LINE_PROPS}>
        {label}
      </Text>
      <Text variant="titleSpan" className="text-[21px] leading-[28px]" {...SINGLE_LINE_PROPS}>
        {children}
      </Text>
    </View>
  );
}
