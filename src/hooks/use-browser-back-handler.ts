import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Web only: while `isEnabled`, cancels history traversal and calls `onBack` instead. */
export function useBrowserBackHandler(isEnabled: boolean, onBack: () => void) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "web" || !isEnabled || !window.navigation) return;

    function handleNavigate(event: NavigateEvent) {
      if (event.navigationType !== "traverse" || !event.cancelable) return;
      event.preventDefault();
      handleBack();
    }
    window.navigation.addEventListener("navigate", handleNavigate);
    return () => window.navigation.removeEventListener("navigate", handleNavigate);
  }, [isEnabled]);
}
