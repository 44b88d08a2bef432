import { router } from "expo-router";
import GitCommitHorizontal from "lucide-react-native/icons/git-commit-horizontal";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { View } from "react-native";

import { formatHashType } from "@/drill/format";
import type { Song } from "@/drill/song";
import { getSongPath } from "@/hooks/navigation";
import { useAppState, useSettings } from "@/state/use-store";
import { Checkable, getToggleClasses } from "@/ui/checkable";
import { Header } from "@/ui/header";
import { Icon, type IconComponent } from "@/ui/icon";
import { OverlayButton } from "@/ui/overlay-button";
import { Text } from "@/ui/text";

const BUTTON_CLASSES = "min-h-12 min-w-11.5 items-center justify-center rounded-control px-1";

interface Props {
  readonly song: Song;
  readonly zoom: number;
  onZoom(): void;
}

export function Toolbar({ song, zoom, onZoom }: Props) {
  return (
    <Header
      title={song.title}
      subtitle={formatHashType(useSettings().hashType)}
      onBack={() => router.navigate(getSongPath(song.id), { withAnchor: true })}
    >
      <ViewToggle settingKey="marcherView" label="Marcher View" icon={RotateCw} />
      <ViewToggle settingKey="showHalfway" label="Halfway" icon={GitCommitHorizontal} />
      <View testID="zoom-level" className={`${BUTTON_CLASSES} ${getToggleClasses(false)}`}>
        <ButtonContent icon={ZoomIn} label={`${Number(zoom.toFixed(1))}×`} />
        <OverlayButton label="Zoom" onPress={onZoom} />
      </View>
    </Header>
  );
}

interface ButtonContentProps {
  readonly icon: IconComponent;
  readonly label: string;
}

function ViewToggle({
  settingKey,
  ...content
}: ButtonContentProps & { readonly settingKey: "marcherView" | "showHalfway" }) {
  const isOn = useAppState((state) => state.stepper[settingKey]);
  const updateView = useAppState((state) => state.updateView);
  return (
    <Checkable
      role="switch"
      label={content.label}
      isChecked={isOn}
      onPress={() => updateView({ [settingKey]: !isOn })}
      className={`${BUTTON_CLASSES} ${getToggleClasses(isOn)}`}
    >
      <ButtonContent {...content} isOn={isOn} />
    </Checkable>
  );
}

function ButtonContent({ icon, label, isOn }: ButtonContentProps & { readonly isOn?: boolean }) {
  const color = isOn ? "accent" : "text";
  return (
    <>
      <Icon icon={icon} color={color} size={20} />
      <Text variant="caption" color={color} limitScaling>
        {label}
      </Text>
    </>
  );
}
