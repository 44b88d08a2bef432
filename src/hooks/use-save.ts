import { useState } from "react";

import type { BookEdit } from "@/state/edits";
import { useApplyEdit } from "@/state/use-store";
import { useExclusiveTask } from "@/ui/use-exclusive-task";

/** Saves a form's edits one at a time, and keeps the last error message for display. */
export function useSave() {
  const applyEdit = useApplyEdit();
  const { runExclusive } = useExclusiveTask();
  const [saveError, setSaveError] = useState<string | null>(null);

  const saveEdit = (edit: BookEdit, onSaved: () => void) =>
    runExclusive(async () => {
      const errorMessage = await applyEdit(edit);
      setSaveError(errorMessage);
      if (!errorMessage) onSaved();
    });

  return { saveEdit, saveError };
}
