import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { Root } from "@/root";
import { createBrowserServices } from "@/services/browser";
import { createDeviceServices } from "@/services/device";

const services = Platform.OS === "web" ? createBrowserServices() : createDeviceServices();

registerRootComponent(() => <Root services={services} />);
