import type { BottomTabBarProps } from "expo-router/js-tabs";
import ListMusic from "lucide-react-native/icons/list-music";
import FoldedMap from "lucide-react-native/icons/map";
import Settings from "lucide-react-native/icons/settings";
import { Pressable, View } from "react-native";

import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useIsLandscape } from "@/ui/use-size";

import { StorageNotices } from "./storage-notices";

const TABS = [
  { name: "(songs)", label: "Songs", icon: ListMusic },
  { name: "field", label: "Field", icon: FoldedMap },
  { name: "settings", label: "Settings", icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const currentRoute = state.routes[state.index];
  const isLandscape = useIsLandscape();
  const hasTabs = !(isLandscape && currentRoute?.name === "field");

  function openTab(name: string) {
    // The Songs stack handles `tabPress` on the active tab by popping to its first screen.
    if (name === currentRoute?.name) {
      navigation.emit({ type: "tabPress", target: currentRoute.key, canPreventDefault: true });
    } else navigation.navigate(name);
  }

  return (
    <View
      className="bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StorageNotices />
      {hasTabs && (
        <View role="tablist" className="flex-row justify-center border-t border-border">
          {TABS.map(({ name, label, icon }) => {
            const color = name === currentRoute?.name ? "accent" : "muted";
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={name === currentRoute?.name}
                onPress={() => openTab(name)}
                className={`max-w-53 flex-1 items-center justify-center active:opacity-70 ${isLandscape ? "min-h-11 flex-row gap-2" : "min-h-14 gap-0.5"}`}
              >
                <Icon icon={icon} color={color} />
                <Text variant="caption" color={color} limitScaling>
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
