import * as z from "zod";

import { HASH_TYPES, type HashType } from "./field";
import { findDuplicateLabel, formatLabel, sortByLabel } from "./label";
import {
  MAX_INPUT_BYTES,
  MAX_INPUT_MEGABYTES,
  MAX_SETS_PER_SONG,
  TOO_MANY_SETS_MESSAGE,
} from "./limits";
import { pickSetEntry, setEntrySchema, type SetEntry } from "./set";
import { titleSchema } from "./song";
import { getFirstErrorMessage, type ErrorResult } from "./validation-errors";

export const SONG_FILE_EXTENSION = "drillbook.json";

const FILE_FORMAT = "drillbook-song";
const FILE_VERSION = 1;
const WRONG_FORMAT_MESSAGE = "It holds something other than a song.";

interface SongFileContent {
  readonly title: string;
  readonly sets: readonly SetEntry[];
  readonly hashType?: HashType;
}

/** A lazily read file, so that `sizeBytes` can be checked before its content is loaded. */
export interface FileHandle {
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

const fileSchema = z.object(
  {
    format: z.literal(FILE_FORMAT, WRONG_FORMAT_MESSAGE),
    version: z.literal(FILE_VERSION, {
      error: ({ input }) =>
        typeof input === "number"
          ? `It is version ${input}, and this app reads version ${FILE_VERSION}.`
          : "It has no version number.",
    }),
    song: z.object({ title: titleSchema }, "It has no title."),
    hashType: z.enum(HASH_TYPES, "Its hash type is neither high school nor college.").nullish(),
    sets: z
      .array(z.unknown(), "It has no list of sets.")
      .max(MAX_SETS_PER_SONG, TOO_MANY_SETS_MESSAGE),
  },
  WRONG_FORMAT_MESSAGE,
);

const labelSchema = z.object({
  number: setEntrySchema.shape.number,
  suffix: setEntrySchema.shape.suffix,
});

export function serializeSongFile({ title, sets, hashType }: SongFileContent): string {
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    hashType,
    song: { title },
    sets: sets.map(pickSetEntry),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export async function readSongFile(file: FileHandle): Promise<SongFileContent | ErrorResult> {
  if (file.sizeBytes > MAX_INPUT_BYTES) {
    return { errorMessage: `It is larger than ${MAX_INPUT_MEGABYTES} MB.` };
  }
  const bytes = await file.readBytes();
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    return { errorMessage: "It is cut off, or it is another kind of file (not UTF-8 JSON)." };
  }
  return parseSongJson(json);
}

function parseSongJson(json: unknown): SongFileContent | ErrorResult {
  const fileResult = fileSchema.safeParse(json);
  if (!fileResult.success) return { errorMessage: getFirstErrorMessage(fileResult.error) };
  const { song, hashType, sets: records } = fileResult.data;

  const sets: SetEntry[] = [];
  for (const [index, record] of records.entries()) {
    const setResult = setEntrySchema.safeParse(record);
    if (!setResult.success) {
      const message = getFirstErrorMessage(setResult.error);
      return { errorMessage: `${describeRecord(record, index)}: ${message}` };
    }
    sets.push(setResult.data);
  }

  const duplicateLabel = findDuplicateLabel(sets);
  if (duplicateLabel) return { errorMessage: `Set ${formatLabel(duplicateLabel)} appears twice.` };
  return { title: song.title, sets: sortByLabel(sets), hashType: hashType ?? undefined };
}

function describeRecord(record: unknown, index: number): string {
  const labelResult = labelSchema.safeParse(record);
  return labelResult.success ? `Set ${formatLabel(labelResult.data)}` : `Entry ${index + 1}`;
}
