import { HashMismatchNotice } from "@/components/hash-mismatch-notice";
import { RouteDiagram } from "@/components/route-diagram";
import { formatSongSummary } from "@/drill/format";
import { findSong } from "@/state/book";
import { useAppState, useSets, useSettings } from "@/state/use-store";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";

import type { ImportedSong } from "../use-import";

export function ImportedSongSummary({ songId, hashType }: ImportedSong) {
  const song = useAppState((state) => findSong(state.book, songId));
  const sets = useSets(songId);
  const summary = formatSongSummary(sets, useSettings().hashType);
  if (!song) return null;
  return (
    <>
      <Notice kind="success" title="Added to your songs." />
      {hashType && <HashMismatchNotice source="song" hashType={hashType} />}
      <EmptyState illustration={<RouteDiagram sets={sets} />} title={song.title} detail={summary} />
    </>
  );
}
