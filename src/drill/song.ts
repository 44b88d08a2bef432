import * as z from "zod";

import { MAX_TITLE_LENGTH } from "./limits";
import { isWithinLength, truncateText } from "./text";

const INVALID_TITLE_MESSAGE = `A title has 1 to ${MAX_TITLE_LENGTH} characters.`;

export const titleSchema = z
  .string(INVALID_TITLE_MESSAGE)
  .trim()
  .refine(
    (title) => title !== "" && isWithinLength(title, MAX_TITLE_LENGTH),
    INVALID_TITLE_MESSAGE,
  );

export const songSchema = z.object({
  id: z.string().min(1),
  title: titleSchema,
  position: z.int(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Song = Readonly<z.infer<typeof songSchema>>;

/** Appends " (2)", " (3)" and so on to `title` until no song in `songs` has that title. */
export function createUniqueTitle(title: string, songs: readonly Pick<Song, "title">[]): string {
  const usedTitles = new Set(songs.map((song) => song.title));
  let candidate = title;
  for (let copyNumber = 2; usedTitles.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}

/** Builds a portable file name from the characters of `title` that are on an allow-list. */
export function createFileName(title: string, extension: string): string {
  const baseName = title
    .replace(/[/\\|]/g, "-")
    .replace(/[^\p{L}\p{M}\p{N}()&',.!_-]|\uFE0F/gu, " ")
    .replace(/\.{2,}/g, " ")
    .replace(/ +/g, " ")
    .replace(/^[ .-]+|[ .-]+$/g, "");
  return `${baseName || "Song"}.${extension}`;
}
