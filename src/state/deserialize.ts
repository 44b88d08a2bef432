import * as z from "zod";

import { formatLabel, sortByLabel } from "@/drill/label";
import { drillSetSchema, type DrillSet } from "@/drill/set";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/drill/settings";
import { songSchema, type Song } from "@/drill/song";

/** Returns the valid part of `text`, which is null for a missing key, and whether that is all of it. */
export type Deserializer<T> = (text: string | null) => { value: T; isComplete: boolean };

function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function removeDuplicates<T>(records: readonly T[], getKey: (record: T) => string): T[] {
  const recordsByKey = new Map<string, T>();
  for (const record of records) {
    const key = getKey(record);
    if (!recordsByKey.has(key)) recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}

function createListDeserializer<T extends { id: string }>(
  recordSchema: z.ZodType<T>,
  normalizeRecords: (records: T[]) => T[],
): Deserializer<readonly T[]> {
  return (text) => {
    const json = tryParseJson(text ?? "[]");
    if (!Array.isArray(json)) return { value: [], isComplete: false };
    const validRecords = json
      .map((record) => recordSchema.safeParse(record).data)
      .filter((record) => record !== undefined);
    const value = normalizeRecords(removeDuplicates(validRecords, (record) => record.id));
    return { value, isComplete: value.length === json.length };
  };
}

export const deserializeSongs = createListDeserializer<Song>(songSchema, (songs) =>
  songs.sort((a, b) => a.position - b.position),
);

export const deserializeSets = createListDeserializer<DrillSet>(drillSetSchema, (sets) =>
  sortByLabel(removeDuplicates(sets, formatLabel)),
);

export const deserializeSettings: Deserializer<Settings> = (text) => {
  const fields = z.looseObject({}).safeParse(tryParseJson(text ?? "{}")).data;
  if (!fields) return { value: DEFAULT_SETTINGS, isComplete: false };

  // Each invalid field is deleted so that it takes its default.
  const issues = settingsSchema.safeParse(fields).error?.issues ?? [];
  for (const { path } of issues) delete fields[String(path[0])];
  return { value: settingsSchema.parse(fields), isComplete: issues.length === 0 };
};
