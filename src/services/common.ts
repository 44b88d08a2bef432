import { getStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { v4 as createUuid } from "uuid";

import type { Services } from "./services";

/** Services that have the same implementation on a device and in a browser. */
export const commonServices: Pick<Services, "clipboard" | "haptics" | "generateId"> = {
  clipboard: { readText: () => getStringAsync() },
  haptics: {
    triggerImpact() {
      // `impactAsync` rejects if haptics are unavailable, which is not an error here.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    },
  },
  // `randomUUID` is undefined on plain-HTTP pages, such as the dev server opened from a phone.
  generateId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
};
