import { router } from "expo-router";

import type { DrillSet } from "@/drill/set";

export const PATHS = {
  songs: "/",
  field: "/field",
  settings: "/settings",
  importSong: "/import",
  mailServer: "/mail-server",
};

export const getSongPath = (songId: string) => `/song/${encodeURIComponent(songId)}`;
export const getPastePath = (songId: string) => `/paste/${encodeURIComponent(songId)}`;
export const getExportPath = (songId: string) => `/export/${encodeURIComponent(songId)}`;
export const getNewSetPath = (songId: string) => `/edit/${encodeURIComponent(songId)}`;
export const getEditSetPath = ({ songId, id }: DrillSet) =>
  `${getNewSetPath(songId)}?setId=${encodeURIComponent(id)}`;

/** Uses `fallbackPath` if there is no history, as after a deep link or a reload. */
export function navigateBack(fallbackPath: string) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath, { withAnchor: true });
}

export function navigateHome() {
  router.dismissTo(PATHS.songs);
}
