import { router } from "expo-router";

import { PATHS } from "@/hooks/navigation";
import { useAppStore } from "@/state/use-store";

/** Returns a function that opens the Field tab at `index`, by default the last selected one. */
export function useOpenStepper(songId: string) {
  const store = useAppStore();
  return (index?: number) => {
    const { stepper, selectSet } = store.getState();
    selectSet(songId, index ?? (stepper.songId === songId ? stepper.currentIndex : 0));
    router.navigate(PATHS.field);
  };
}
