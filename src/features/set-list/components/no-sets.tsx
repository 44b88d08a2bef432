import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { ScrollView } from "react-native";

import { RouteDiagram } from "@/components/route-diagram";
import { getPastePath } from "@/hooks/navigation";
import { useHasSetsReadError } from "@/state/use-store";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

const illustration = <RouteDiagram sets={[]} />;

export function NoSets({ songId }: { readonly songId: string }) {
  const hasReadError = useHasSetsReadError(songId);
  return (
    <ScrollView contentContainerClassName="grow p-4">
      {hasReadError ? (
        <EmptyState
          illustration={illustration}
          title="These sets couldn't be read."
          detail="What was stored is kept, and won't be written over."
        />
      ) : (
        <EmptyState
          illustration={illustration}
          title="No sets — add set 1."
          detail="Have your coordinate sheet on your phone? Copy its text and paste it in."
        >
          <Button
            label="Paste a sheet"
            preset="plain"
            icon={ClipboardPaste}
            onPress={() => router.navigate(getPastePath(songId))}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
