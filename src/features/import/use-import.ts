import { useState } from "react";

import type { HashType } from "@/drill/field";
import { readSongFile } from "@/drill/song-file";
import { useServices } from "@/services/services-context";
import { importSong, type BookEdit } from "@/state/edits";
import { useApplyEdit } from "@/state/use-store";
import { useExclusiveTask } from "@/ui/use-exclusive-task";

export interface ImportedSong {
  readonly songId: string;
  readonly hashType?: HashType;
}

interface ImportError {
  readonly title: string;
  readonly detail?: string;
  retrySave?(): unknown;
}

const FILE_READ_ERROR: ImportError = {
  title: "Couldn't open that file.",
  detail: "Save it to this device and choose it again.",
};

export function useImport() {
  const { files, generateId } = useServices();
  const applyEdit = useApplyEdit();
  const { isBusy, runExclusive } = useExclusiveTask();
  const [result, setResult] = useState<{ importedSong?: ImportedSong; importError?: ImportError }>(
    {},
  );

  async function saveSong(edit: BookEdit, importedSong: ImportedSong) {
    const errorMessage = await applyEdit(edit);
    const retrySave = () => runExclusive(() => saveSong(edit, importedSong));
    setResult(
      errorMessage ? { importError: { title: errorMessage, retrySave } } : { importedSong },
    );
  }

  async function importFile() {
    const file = await files.pickFile();
    if (!file) return;
    const content = await readSongFile(file);
    if ("errorMessage" in content) {
      const title = "This file isn't a valid song file.";
      setResult({ importError: { title, detail: content.errorMessage } });
      return;
    }
    const songId = generateId();
    const sets = content.sets.map((set) => ({ id: generateId(), songId, ...set }));
    await saveSong(importSong(songId, content.title, sets), { songId, hashType: content.hashType });
  }

  const chooseFile = () =>
    runExclusive(importFile).catch(() => setResult({ importError: FILE_READ_ERROR }));

  return { ...result, isBusy, chooseFile };
}
