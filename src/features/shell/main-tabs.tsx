import { Tabs } from "expo-router/js-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { TabBar } from "./components/tab-bar";

// Already the default on devices. On the web it removes inactive tabs from the focus order.
if (Platform.OS === "web") enableScreens();

export function MainTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
