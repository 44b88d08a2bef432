import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { DiscardDialog } from "@/components/discard-dialog";
import { FallbackScreen } from "@/components/fallback-screen";
import type { SongProps } from "@/components/song-route";
import type { DrillSet } from "@/drill/set";
import { getSongPath } from "@/hooks/navigation";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useSets } from "@/state/use-store";
import { Header } from "@/ui/header";
import { Screen } from "@/ui/screen";
import { useIsLandscape, useSafeAreaSize } from "@/ui/use-size";

import { EditorFooter } from "./components/editor-footer";
import { FormFields } from "./components/form-fields";
import { ExistingSetActions, NewSetActions } from "./components/header-actions";
import { HoldDialog } from "./components/hold-dialog";
import { Preview } from "./components/preview";
import { getPreviewHeight } from "./editor-layout";
import { useSetForm } from "./use-set-form";
import { useSetSaving } from "./use-set-saving";

export function SetEditorScreen({ song }: SongProps) {
  const { setId } = useLocalSearchParams<{ setId?: string }>();
  const sets = useSets(song.id);
  // Captured on mount, so that deleting the set does not show the fallback while the screen closes.
  const [existingSet] = useState(() => sets.find((set) => set.id === setId));
  if (setId && !existingSet) {
    return <FallbackScreen title="Set not found" detail="It may have been deleted." />;
  }
  return <SetEditor songId={song.id} existingSet={existingSet} />;
}

function SetEditor({
  songId,
  existingSet,
}: {
  readonly songId: string;
  readonly existingSet?: DrillSet;
}) {
  const form = useSetForm(songId, existingSet);
  const guard = useLeaveGuard(form.isDirty, getSongPath(songId));
  const { submitForm, saveError, holdPrompt } = useSetSaving(songId, form, guard.forceClose);
  const isLandscape = useIsLandscape();
  const { height } = useSafeAreaSize();

  const footer = (
    <EditorFooter
      form={form}
      saveError={saveError}
      onSave={() => submitForm("close")}
      onSaveAndNext={() => submitForm("nextNumber")}
    />
  );
  return (
    <Screen
      layout={isLandscape ? "wide" : "column"}
      header={
        <Header title={form.isNew ? "New set" : "Edit set"} onClose={guard.requestClose}>
          {form.isNew ? (
            <NewSetActions form={form} />
          ) : (
            <ExistingSetActions
              form={form}
              onAddSubset={() => submitForm("nextSubset")}
              onDeleted={guard.forceClose}
            />
          )}
        </Header>
      }
    >
      {isLandscape ? (
        <View className="flex-1 flex-row border-t border-border">
          <View className="max-w-column flex-1">
            <FormFields form={form} />
          </View>
          <View className="min-w-85 flex-1 border-l border-border">
            <Preview form={form} />
            {footer}
          </View>
        </View>
      ) : (
        <>
          <View className="border-y border-border" style={{ height: getPreviewHeight(height) }}>
            <Preview form={form} />
          </View>
          <FormFields form={form} />
          {footer}
        </>
      )}
      {holdPrompt && <HoldDialog {...holdPrompt} />}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
