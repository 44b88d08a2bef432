import { useState } from "react";

import { formatQuantity } from "@/drill/text";
import { SETTINGS_KEY, SONGS_KEY, getSetsKey } from "@/state/storage-keys";
import type { AppState } from "@/state/store";
import { useAppState } from "@/state/use-store";
import { Notice, NoticeButton } from "@/ui/notice";

function describeAffectedData({ book, readErrors }: AppState): string {
  if (Object.keys(readErrors).length === 0) return "";
  const songs = book.songs.filter(({ id }) => getSetsKey(id) in readErrors);
  const parts: string[] = [];
  if (SONGS_KEY in readErrors) parts.push("your song list");
  if (songs.length === 1) parts.push(`the sets of “${songs[0]?.title}”`);
  if (songs.length > 1) parts.push(`the sets of ${formatQuantity(songs.length, "song")}`);
  if (SETTINGS_KEY in readErrors) parts.push("your settings");
  return parts.join(" or ");
}

export function ReadErrorNotice() {
  const description = useAppState(describeAffectedData);
  const loadBook = useAppState((state) => state.loadBook);
  const [dismissedDescription, setDismissedDescription] = useState("");
  if (description === "" || description === dismissedDescription) return null;

  return (
    <Notice
      kind="warning"
      title={`Couldn't read all of ${description}.`}
      detail="Nothing has been erased, and all that could be read is here."
      className="mb-2"
    >
      <NoticeButton label="Try again" onPress={loadBook} />
      <NoticeButton label="Dismiss" onPress={() => setDismissedDescription(description)} />
    </Notice>
  );
}
