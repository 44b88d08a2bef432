import { useState } from "react";

import type { HashType } from "@/drill/field";
import { HASH_TYPE_NAMES } from "@/drill/format";
import { useSettings } from "@/state/use-store";
import { Notice, NoticeButton } from "@/ui/notice";

import { HashSwitchDialog } from "./hash-switch-dialog";

interface Props {
  readonly source: "song" | "sheet";
  readonly hashType: HashType;
}

/** Offers to switch if `hashType` differs from the hash type in Settings. */
export function HashMismatchNotice({ source, hashType }: Props) {
  const currentHashType = useSettings().hashType;
  const [choice, setChoice] = useState<"keep" | "switch" | null>(null);
  const currentName = HASH_TYPE_NAMES[currentHashType].toLowerCase();
  const sourceName = HASH_TYPE_NAMES[hashType].toLowerCase();
  return (
    <>
      {hashType !== currentHashType && choice !== "keep" && (
        <Notice
          kind="warning"
          title={`This ${source} uses ${sourceName} hashes.`}
          detail={`Yardmark is set to ${currentName}, so sets measured from a hash are drawn 4 steps away.`}
        >
          <NoticeButton label={`Keep ${currentName}`} onPress={() => setChoice("keep")} />
          <NoticeButton label={`Switch to ${sourceName}`} onPress={() => setChoice("switch")} />
        </Notice>
      )}
      {choice === "switch" && (
        <HashSwitchDialog hashType={hashType} onClose={() => setChoice(null)} />
      )}
    </>
  );
}
