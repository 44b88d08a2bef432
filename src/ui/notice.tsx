import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ActionProps } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

const KIND_STYLES = {
  error: { boxClasses: "bg-danger-soft", color: "danger", icon: CircleAlert, role: "alert" },
  warning: { boxClasses: "bg-warning-soft", color: "warning", icon: TriangleAlert, role: "alert" },
  info: { boxClasses: "bg-accent-soft", color: "accent", icon: Info, role: "status" },
  success: { boxClasses: "bg-accent-soft", color: "accent", icon: CircleCheck, role: "status" },
} as const;

export interface NoticeContent {
  readonly kind: keyof typeof KIND_STYLES;
  readonly title: string;
  readonly detail?: string;
}

interface NoticeProps extends NoticeContent {
  readonly className?: string;
  /** One or more `NoticeButton` elements. */
  readonly children?: ReactNode;
}

export function Notice({ kind, title, detail, className = "", children }: NoticeProps) {
  const { boxClasses, color, icon, role } = KIND_STYLES[kind];
  useAnnouncement(`${title} ${detail ?? ""}`);
  return (
    <View className={`gap-2 rounded-control px-3 py-2.5 ${boxClasses} ${className}`}>
      <View role={role} className="flex-row gap-2">
        <Icon icon={icon} color={color} size={20} />
        <View className="flex-1">
          <Text variant="strongSpan" color={color} className="text-[15px] leading-[20px]">
            {title}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}

export function NoticeButton(props: ActionProps) {
  return <Button preset="raised" className="shrink grow" {...props} />;
}

/** Renders nothing if `message` is empty. */
export function ErrorNotice({
  message,
  children,
}: {
  readonly message?: string | null;
  readonly children?: ReactNode;
}) {
  if (!message) return null;
  return (
    <Notice kind="error" title={message}>
      {children}
    </Notice>
  );
}
