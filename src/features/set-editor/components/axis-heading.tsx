import { View } from "react-native";

import { Icon, type IconComponent } from "@/ui/icon";
import { Text } from "@/ui/text";

interface Props {
  readonly icon: IconComponent;
  readonly title: string;
  readonly summary: string;
}

export function AxisHeading({ icon, title, summary }: Props) {
  return (
    <View className="mt-1.5 flex-row items-center gap-1.5">
      <Icon icon={icon} color="muted" size={16} />
      <Text variant="smallStrong" color="muted">
        {title}
      </Text>
      <Text variant="strong" className="flex-1 text-right">
        {summary}
      </Text>
    </View>
  );
}
