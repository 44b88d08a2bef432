import { useState } from "react";

import { Diagram } from "@/components/diagram";
import { HashSwitchDialog } from "@/components/hash-switch-dialog";
import { buildHashPreviewScene } from "@/diagram/overview-scenes";
import { HASH_INSET_STEPS, HASH_TYPES, type HashType } from "@/drill/field";
import { HASH_TYPE_NAMES } from "@/drill/format";
import { useSettings } from "@/state/use-store";
import { RadioCards } from "@/ui/choices";

const OPTIONS = HASH_TYPES.map((value) => ({
  value,
  label: HASH_TYPE_NAMES[value],
  detail: `${HASH_INSET_STEPS[value]} steps from the sideline`,
  illustration: (
    <Diagram buildScene={(size) => buildHashPreviewScene(size, value)} className="h-16 w-30" />
  ),
}));

export function HashChoice() {
  const { hashType } = useSettings();
  const [pendingHashType, setPendingHashType] = useState<HashType | null>(null);
  return (
    <>
      <RadioCards
        label="Hashes"
        options={OPTIONS}
        value={hashType}
        onChange={(value) => setPendingHashType(value === hashType ? null : value)}
      />
      {pendingHashType && (
        <HashSwitchDialog hashType={pendingHashType} onClose={() => setPendingHashType(null)} />
      )}
    </>
  );
}
