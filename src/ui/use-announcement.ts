import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `text` to the screen reader on each change. On the web this needs a live region. */
export function useAnnouncement(text: string | null) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
