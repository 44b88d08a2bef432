import { useState } from "react";

import { titleSchema } from "@/drill/song";
import { getFirstErrorMessage } from "@/drill/validation-errors";
import { useSave } from "@/hooks/use-save";
import type { BookEdit } from "@/state/edits";
import { DialogActions } from "@/ui/dialog";
import { Input } from "@/ui/input";
import { ErrorNotice } from "@/ui/notice";

interface Props {
  readonly initialTitle?: string;
  createEdit(title: string): BookEdit;
  onClose(): void;
}

export function TitleForm({ initialTitle = "", createEdit, onClose }: Props) {
  const [titleText, setTitleText] = useState(initialTitle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { saveEdit, saveError } = useSave();
  const title = titleSchema.safeParse(titleText);
  const error = isSubmitted && title.error ? getFirstErrorMessage(title.error) : null;

  function handleSubmit() {
    setIsSubmitted(true);
    if (title.success) void saveEdit(createEdit(title.data), onClose);
  }

  return (
    <>
      <Input
        label="Song title"
        placeholder="Song title"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={titleText}
        hasError={error !== null}
        onChangeText={setTitleText}
        onSubmitEditing={handleSubmit}
      />
      <ErrorNotice message={error ?? saveError} />
      <DialogActions confirmLabel="Save" onConfirm={handleSubmit} onCancel={onClose} />
    </>
  );
}
