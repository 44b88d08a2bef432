import { ShortInput } from "@/ui/input";

import { COUNTS_WIDTH, STEPS_WIDTH } from "../editor-layout";
import type { PadField } from "../form-state";
import type { FormProps } from "../use-set-form";

const INPUT_PROPS = {
  counts: { label: "Counts", caption: "Counts", width: COUNTS_WIDTH },
  lrSteps: { label: "Side to side steps", caption: "Steps", width: STEPS_WIDTH },
  fbSteps: { label: "Front to back steps", caption: "Steps", width: STEPS_WIDTH },
};

/** A text input that uses the number pad instead of the system keyboard. */
export function PadInput({ form, field }: FormProps & { readonly field: PadField }) {
  return (
    <ShortInput
      {...INPUT_PROPS[field]}
      inputMode="none"
      value={form.draft[field]}
      isActive={form.activeField === field}
      hasError={Boolean(form.errors[field])}
      onFocus={() => form.focusField(field)}
      // A native input can keep focus after `activeField` changes, so a tap may not fire `onFocus`.
      onPress={() => form.focusField(field)}
      onChangeText={(text) => form.setNumberText(field, text)}
    />
  );
}
