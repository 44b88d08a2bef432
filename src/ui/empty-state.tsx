import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";
import { useIsLandscape } from "./use-size";

interface Props {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly detail: string;
  readonly children?: ReactNode;
}

/** `illustration` is above the text in portrait, and to its left in landscape. */
export function EmptyState({ illustration, title, detail, children }: Props) {
  const isLandscape = useIsLandscape();
  const half = isLandscape ? "flex-1" : "w-full max-w-[440px]";
  return (
    <View className={`grow items-center justify-center gap-5 ${isLandscape ? "flex-row" : ""}`}>
      <View className={half}>{illustration}</View>
      <View className={`gap-2 ${half}`}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleSpan"
          className="text-center text-[22px] leading-[28px]"
        >
          {title}
        </Text>
        <Text variant="lead" color="muted" className="text-center">
          {detail}
        </Text>
        {children ? <View className="mt-2 gap-4">{children}</View> : null}
      </View>
    </View>
  );
}

export function EmptyStateIcon({ icon }: { readonly icon: IconComponent }) {
  return (
    <View className="size-28 items-center justify-center self-center rounded-full bg-accent-soft">
      <Icon icon={icon} color="accent" size={48} />
    </View>
  );
}
