import { useCallback } from "react";

import { useServices } from "@/services/services-context";
import { getSets } from "@/state/book";
import { useAppStore } from "@/state/use-store";

/** The returned function reads the index from the store, so taps between renders are not lost. */
export function useMoveSelection() {
  const store = useAppStore();
  const { haptics } = useServices();
  return useCallback(
    (offset: number) => {
      const { book, stepper, selectSet } = store.getState();
      const index = stepper.currentIndex + offset;
      if (!stepper.songId || !getSets(book, stepper.songId)[index]) return;
      selectSet(stepper.songId, index);
      haptics.triggerImpact();
    },
    [store, haptics],
  );
}
