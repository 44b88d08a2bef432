import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";

import { formatLabel } from "@/drill/label";
import { useAppState, useAppStore } from "@/state/use-store";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";

const UNDO_TIMEOUT_MS = 12_000;

/** Offers to undo the last set deletion. With `songId`, it ignores deletions in other songs. */
export function UndoToast({ songId }: { readonly songId?: string }) {
  const { undoDelete, clearUndo } = useAppStore().getState();
  const deletedSet = useAppState((state) => state.deletedSet);
  const isFocused = useIsFocused();
  const isVisible = isFocused && deletedSet && (!songId || songId === deletedSet.songId);
  const message = isVisible ? `Set ${formatLabel(deletedSet)} deleted` : null;
  useAnnouncement(message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(clearUndo, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message, clearUndo]);

  if (!message) return null;
  return (
    <View className="absolute inset-x-2 bottom-1 flex-row items-center rounded-card border border-border bg-raised py-1 pr-2 pl-4 shadow-lg">
      <Text role="status" variant="strong" className="flex-1">
        {message}
      </Text>
      <Button label="Undo" preset="plain" onPress={undoDelete} />
    </View>
  );
}
