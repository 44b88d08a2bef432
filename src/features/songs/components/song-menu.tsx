import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { Pressable, ScrollView } from "react-native";

import type { Song } from "@/drill/song";
import { useShareSong } from "@/hooks/use-share-song";
import { moveSong } from "@/state/edits";
import { useApplyEdit, useSongs } from "@/state/use-store";
import { Icon, type IconComponent } from "@/ui/icon";
import { ErrorNotice } from "@/ui/notice";
import { Text, type TextColor } from "@/ui/text";

interface Props {
  readonly song: Song;
  onNavigate(page: "rename" | "delete"): void;
  onClose(): void;
}

export function SongMenu({ song, onNavigate, onClose }: Props) {
  const songs = useSongs();
  const applyEdit = useApplyEdit();
  const { shareSong, shareError } = useShareSong(song);
  const index = songs.findIndex(({ id }) => id === song.id);

  function moveToIndex(targetIndex: number) {
    void applyEdit(moveSong(song.id, targetIndex));
    onClose();
  }

  return (
    <ScrollView contentContainerClassName="p-2">
      <ErrorNotice message={shareError} />
      <MenuItem label="Rename" icon={Pencil} onPress={() => onNavigate("rename")} />
      <MenuItem label="Share song" icon={Share} onPress={() => void shareSong(onClose)} />
      <MenuItem
        label="Move up"
        icon={ArrowUp}
        disabled={index <= 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <MenuItem
        label="Move down"
        icon={ArrowDown}
        disabled={index === songs.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
      <MenuItem label="Delete" icon={Trash} color="danger" onPress={() => onNavigate("delete")} />
    </ScrollView>
  );
}

interface MenuItemProps {
  readonly label: string;
  readonly icon: IconComponent;
  readonly color?: TextColor;
  readonly disabled?: boolean;
  onPress(): void;
}

function MenuItem({ label, icon, color, disabled, onPress }: MenuItemProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-13 flex-row items-center gap-3 rounded-control px-2 ${disabled ? "opacity-40" : "active:bg-border"}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="name" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
