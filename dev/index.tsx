import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Root } from "@/root";
import { createBrowserServices } from "@/services/browser";
import { createDeviceServices } from "@/services/device";
import { SONGS_KEY, getSetsKey } from "@/state/storage-keys";
import { createMemoryStorage } from "@test/memory-storage";

import { DEMO_SHOW } from "./demo-show";
import { createFakeMailServices } from "./fake-mail";
import { MailPreview } from "./mail-preview";

function createDemoStorage() {
  const now = new Date().toISOString();
  const items: Record<string, string> = {};
  const songs = [];
  for (const [position, { title, sets }] of DEMO_SHOW.entries()) {
    const songId = `demo-${position + 1}`;
    songs.push({ id: songId, title, position, createdAt: now, updatedAt: now });
    const records = sets.map((set, index) => ({ ...set, id: `${songId}-${index}`, songId }));
    items[getSetsKey(songId)] = JSON.stringify(records);
  }
  return createMemoryStorage({ ...items, [SONGS_KEY]: JSON.stringify(songs) });
}

const realServices = Platform.OS === "web" ? createBrowserServices() : createDeviceServices();
const services = {
  ...realServices,
  ...createFakeMailServices(realServices.printer),
  storage: createDemoStorage(),
};

registerRootComponent(() => (
  <SafeAreaProvider>
    <Root services={services}>
      <MailPreview />
    </Root>
  </SafeAreaProvider>
));
