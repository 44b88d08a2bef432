import { BESIDE_50_MESSAGE, OFF_FIELD_MESSAGE } from "@/drill/coordinate";
import { useSettings } from "@/state/use-store";
import { ErrorNotice, NoticeButton } from "@/ui/notice";

import { getBeside50Fix, getOffFieldFix, type QuickFix } from "../quick-fixes";
import type { FormProps } from "../use-set-form";

interface Props extends FormProps {
  readonly field: "lrSteps" | "yardLine" | "fbSteps";
}

/** Shows the error of `field`, with a quick fix button if one applies. */
export function CoordinateError({ form, field }: Props) {
  const names = useSettings();
  const message = form.errors[field];
  const { coordinate } = form.validation;

  let quickFix: QuickFix | null = null;
  if (message === BESIDE_50_MESSAGE) quickFix = getBeside50Fix(coordinate, names);
  if (message === OFF_FIELD_MESSAGE) quickFix = getOffFieldFix(coordinate, form.draft.note, names);

  return (
    <ErrorNotice message={message}>
      {quickFix && (
        <NoticeButton label={quickFix.label} onPress={() => form.selectOption(quickFix.changes)} />
      )}
    </ErrorNotice>
  );
}
