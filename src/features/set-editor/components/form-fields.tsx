import { useState } from "react";

import { AutoScrollView, ScrollTarget } from "@/ui/auto-scroll-view";
import { Input } from "@/ui/input";
import { ErrorNotice } from "@/ui/notice";

import type { FormProps } from "../use-set-form";
import { FrontToBackFields } from "./front-to-back-fields";
import { LabelAndCounts } from "./label-and-counts";
import { SideToSideFields } from "./side-to-side-fields";

export function FormFields({ form }: FormProps) {
  const { errors, activeField, failedSubmitCount, setId } = form;
  // The input that has the system keyboard must stay visible when the keyboard shrinks the form.
  const [keyboardField, setKeyboardField] = useState<"label" | "note" | null>(null);
  const clearKeyboardField = () => setKeyboardField(null);

  const firstErrorField = Object.entries(errors).find(([, message]) => message)?.[0];
  const targetField = keyboardField ?? firstErrorField ?? activeField;
  // The key includes `failedSubmitCount`, so that every failed submit scrolls to its error.
  const getScrollKey = (...fields: string[]) =>
    fields.includes(targetField) ? `${targetField} ${failedSubmitCount}` : null;

  return (
    <AutoScrollView resetKey={setId} className="px-3 py-2">
      <ScrollTarget scrollKey={getScrollKey("label", "counts")} className="gap-1">
        <LabelAndCounts
          form={form}
          onLabelFocus={() => setKeyboardField("label")}
          onLabelBlur={clearKeyboardField}
        />
      </ScrollTarget>
      <ScrollTarget scrollKey={getScrollKey("lrSteps", "yardLine")} className="gap-1">
        <SideToSideFields form={form} />
      </ScrollTarget>
      <ScrollTarget scrollKey={getScrollKey("fbSteps")} className="gap-1">
        <FrontToBackFields form={form} />
      </ScrollTarget>
      <ScrollTarget scrollKey={getScrollKey("note")} className="mt-2.5 gap-1">
        <Input
          label="Note"
          placeholder="Note (optional)"
          returnKeyType="done"
          value={form.draft.note}
          hasError={Boolean(errors.note)}
          onChangeText={form.setNote}
          onFocus={() => setKeyboardField("note")}
          onBlur={clearKeyboardField}
        />
        <ErrorNotice message={errors.note} />
      </ScrollTarget>
    </AutoScrollView>
  );
}
