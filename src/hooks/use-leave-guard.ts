import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { navigateBack } from "./navigation";
import { useBrowserBackHandler } from "./use-browser-back-handler";

/** Blocks navigation away from a form while `isDirty`, until the user confirms. */
export function useLeaveGuard(isDirty: boolean, fallbackPath: string) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  const isGuarded = isDirty && !isClosing;
  const requestClose = () => navigateBack(fallbackPath);

  usePreventRemove(isGuarded, ({ data }) => setBlockedAction(data.action));
  // The router handles browser history by resetting its state, which bypasses `usePreventRemove`.
  useBrowserBackHandler(isGuarded, requestClose);
  // An effect, so that navigation happens after the render that disables the guard.
  useEffect(() => {
    if (isClosing) navigateBack(fallbackPath);
  }, [isClosing, fallbackPath]);

  return {
    needsConfirmation: blockedAction !== null,
    requestClose,
    forceClose: () => setIsClosing(true),
    cancelClose: () => setBlockedAction(null),
    confirmClose() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
