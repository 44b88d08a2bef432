import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Checkable } from "./checkable";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

export function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  return (
    <View className="gap-1.5">
      <Text role="heading" aria-level={2} variant="section" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Renders `children` in one card, with separators. */
export function RowGroup({ children }: { readonly children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? "border-t border-border" : ""}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly detail?: string;
}

export function Row({
  icon,
  label,
  detail,
  children,
}: RowProps & { readonly children?: ReactNode }) {
  return (
    <View className="min-h-12.5 flex-row items-center gap-3 px-3.5 py-2">
      <Icon icon={icon} />
      <View className="flex-1">
        <Text variant="titleSpan" className="text-[15px] leading-[20px]">
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="rounded-card active:opacity-70">
      <Row {...row}>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
    </Pressable>
  );
}

interface SwitchRowProps extends RowProps {
  readonly isOn: boolean;
  onChange(isOn: boolean): unknown;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  return (
    <Checkable
      role="switch"
      label={row.label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      className="rounded-card"
    >
      <Row {...row}>
        <View
          className={`w-12 rounded-full p-[3px] ${isOn ? "items-end bg-accent-fill" : "items-start bg-outline"}`}
        >
          <View className="size-5.5 rounded-full bg-on-fill" />
        </View>
      </Row>
    </Checkable>
  );
}
