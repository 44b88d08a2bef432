import { View } from "react-native";

import { formatLabelRange } from "@/drill/format";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";

import type { HoldPrompt } from "../use-set-saving";

export function HoldDialog({ holdingSets, onMoveAll, onMoveOne, onCancel }: HoldPrompt) {
  const [verb, pronoun] = holdingSets.length === 1 ? ["holds", "it"] : ["hold", "them"];
  const title = `${formatLabelRange(holdingSets)} ${verb} here. Move ${pronoun} too?`;
  return (
    <Dialog title={title} onClose={onCancel}>
      <View className="gap-2">
        <Button label={`Move ${pronoun} too`} onPress={onMoveAll} />
        <Button label="Only this set" preset="soft" onPress={onMoveOne} />
        <Button label="Cancel" preset="plain" onPress={onCancel} />
      </View>
    </Dialog>
  );
}
