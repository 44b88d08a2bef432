import { getSets } from "@/state/book";
import type { AppState } from "@/state/store";
import { useAppState } from "@/state/use-store";

function selectNextSong({ book, stepper: { songId, currentIndex } }: AppState) {
  if (!songId || currentIndex < getSets(book, songId).length - 1) return undefined;
  const songIndex = book.songs.findIndex(({ id }) => id === songId);
  return book.songs.slice(songIndex + 1).find(({ id }) => getSets(book, id).length > 0);
}

/** On a song's last set, returns the next song that has sets. Otherwise returns undefined. */
export function useNextSong() {
  return useAppState(selectNextSong);
}
