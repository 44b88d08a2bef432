import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { navigateBack } from "./navigation";

/** Blocks navigation away from a form while `isDirty`, until the user confirms. */
export function useLeaveGuard(isDirty: boolean, fallbackPath: string) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, ({ data }) => setBlockedAction(data.action));
  // An effect, so that navigation happens after the render that disables the guard.
  useEffect(() => {
    if (isClosing) navigateBack(fallbackPath);
  }, [isClosing, fallbackPath]);

  return {
    needsConfirmation: blockedAction !== null,
    requestClose: () => navigateBack(fallbackPath),
    forceClose: () => setIsClosing(true),
    cancelClose: () => setBlockedAction(null),
    confirmClose() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
