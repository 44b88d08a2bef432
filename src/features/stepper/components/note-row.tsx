import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";

import { formatOffsetFrom50 } from "@/drill/format";
import type { SetEntry } from "@/drill/set";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

import { useSelection } from "../selection-context";

function getNotePrefix(set: SetEntry): string {
  const offsetText = formatOffsetFrom50(set);
  if (set.note === "") return offsetText ?? "No note";
  return offsetText ? `${offsetText} · ` : "";
}

export function NoteRow({ numberOfLines }: { readonly numberOfLines?: number }) {
  const set = useSelection().current;
  return (
    <View className="flex-row gap-2">
      <Icon icon={StickyNote} color="muted" size={20} />
      <Text numberOfLines={numberOfLines} className="flex-1">
        <Text variant="span" color="muted">
          {getNotePrefix(set)}
        </Text>
        {set.note}
      </Text>
    </View>
  );
}
