import { LegendList } from "@legendapp/list/react-native";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { Platform } from "react-native";

import { DiscardDialog } from "@/components/discard-dialog";
import { SET_ROW_HEIGHT } from "@/components/set-line";
import type { SongProps } from "@/components/song-route";
import { formatPreviewSummary } from "@/drill/sheet/preview";
import { formatQuantity } from "@/drill/text";
import { getSongPath } from "@/hooks/navigation";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { Button } from "@/ui/button";
import { Header } from "@/ui/header";
import { ErrorNotice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { PreviewRow } from "./components/preview-row";
import { SheetControls } from "./components/sheet-controls";
import { useSheetPreview } from "./use-sheet-preview";
import { useSheetText } from "./use-sheet-text";

// Native only, because the list's web version passes unknown props to the DOM.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: "handled" } as const,
});

export function PasteSheetScreen({ song }: SongProps) {
  const sheet = useSheetText();
  const preview = useSheetPreview(song.id, sheet.selectedPerformer);
  const { items, readyCount, saveError } = preview;
  // After a failed write the sets are in the store, so closing discards nothing.
  const guard = useLeaveGuard(!sheet.isEmpty && !saveError, getSongPath(song.id));

  return (
    <Screen
      layout="column"
      header={
        <Header title="Paste a sheet" onClose={guard.requestClose}>
          <Button label="Paste" preset="plain" icon={ClipboardPaste} onPress={sheet.pasteText} />
        </Header>
      }
      footer={
        <>
          {items.length > 0 && (
            <Text role="status" color="muted">
              {formatPreviewSummary(items)}
            </Text>
          )}
          <ErrorNotice message={saveError} />
          <Button
            label={`Add ${formatQuantity(readyCount, "set")}`}
            disabled={readyCount === 0 || preview.rangeError !== null}
            onPress={() => preview.saveSets(guard.forceClose)}
          />
        </>
      }
    >
      <LegendList
        style={{ flex: 1 }}
        data={items}
        recycleItems
        keyExtractor={(_, index) => String(index)}
        estimatedItemSize={SET_ROW_HEIGHT}
        {...KEYBOARD_PROPS}
        ListHeaderComponent={<SheetControls sheet={sheet} preview={preview} />}
        renderItem={({ item, index, data }) => (
          <PreviewRow item={item} isFirst={index === 0} isLast={index === data.length - 1} />
        )}
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
