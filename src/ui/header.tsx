import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./button";
import { Text } from "./text";

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** Trailing action buttons. */
  readonly children?: ReactNode;
  onBack?(): void;
  onClose?(): void;
}

export function Header({ title, subtitle, children, onBack, onClose }: Props) {
  const isRootScreen = !onBack && !onClose;
  return (
    <View
      className={`flex-row items-center gap-1 pr-2 ${isRootScreen ? "min-h-16 pl-4" : "min-h-14 pl-1"}`}
    >
      {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      {onClose && <IconButton label="Close" icon={X} onPress={onClose} />}
      <View className="flex-1">
        <Text
          role="heading"
          variant={isRootScreen ? "display" : subtitle ? "name" : "title"}
          numberOfLines={1}
          limitScaling
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="span" color="muted" limitScaling className="text-[13px] leading-[16px]">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
