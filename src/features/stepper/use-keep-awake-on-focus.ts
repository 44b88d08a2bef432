import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "expo-router";
import { AppState } from "react-native";

const WAKE_LOCK_TAG = "field";

// A browser may deny the wake lock, and releases it whenever the page is hidden.
const ignoreError = () => undefined;

function acquireWakeLock() {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreError);
}

function holdWakeLock() {
  acquireWakeLock();
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") acquireWakeLock();
  });
  return () => {
    subscription.remove();
    deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreError);
  };
}

export function useKeepAwakeOnFocus() {
  useFocusEffect(holdWakeLock);
}
