import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { View } from "react-native";

import { formatSetLine } from "@/drill/format";
import type { PreviewItem } from "@/drill/sheet/preview";
import { joinWithDots } from "@/drill/text";
import { useSettings } from "@/state/use-store";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

const STATUS_ICONS = {
  ready: { icon: CircleCheck, color: "accent" },
  skipped: { icon: CircleMinus, color: "muted" },
  invalid: { icon: CircleAlert, color: "danger" },
} as const;

function getDetailText(item: PreviewItem): string {
  if (item.status === "ready") return joinWithDots(...item.warnings);
  return item.status === "skipped" ? `Skipped. ${item.message}` : item.message;
}

interface Props {
  readonly item: PreviewItem;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export function PreviewRow({ item, isFirst, isLast }: Props) {
  const names = useSettings();
  const isInvalid = item.status === "invalid";
  const detailText = getDetailText(item);
  const cornerClasses = `${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "rounded-b-card" : ""}`;
  return (
    <View
      testID="sheet-row"
      className={`mx-4 min-h-11.75 flex-row items-center gap-2.5 border-x border-b border-border px-3 py-1.5 ${cornerClasses}`}
    >
      <Icon {...STATUS_ICONS[item.status]} size={20} />
      <View className="flex-1">
        <Text
          variant="strong"
          color={item.status === "skipped" ? "muted" : "text"}
          numberOfLines={isInvalid ? 2 : undefined}
        >
          {isInvalid ? item.text : formatSetLine(item.entry, names)}
        </Text>
        {detailText !== "" && (
          <Text variant="small" color={isInvalid ? "danger" : "muted"}>
            {detailText}
          </Text>
        )}
      </View>
    </View>
  );
}
