import { View } from "react-native";

import { parseNumber } from "@/drill/numbers";
import { NumberChip } from "@/ui/choices";
import { ShortInput } from "@/ui/input";
import { ErrorNotice } from "@/ui/notice";
import { useLayoutSize, useTextScale } from "@/ui/use-size";

import { LABEL_WIDTH, getCountPresets } from "../editor-layout";
import type { FormProps } from "../use-set-form";
import { PadInput } from "./pad-input";

interface Props extends FormProps {
  onLabelFocus(): void;
  onLabelBlur(): void;
}

export function LabelAndCounts({ form, onLabelFocus, onLabelBlur }: Props) {
  const { draft, errors } = form;
  const [rowSize, onLayout] = useLayoutSize();
  const chips = getCountPresets(rowSize?.width ?? 0, useTextScale());
  return (
    <>
      <View onLayout={onLayout} className="flex-row gap-1">
        <ShortInput
          label="Set label"
          caption="Set"
          width={LABEL_WIDTH}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={draft.label}
          hasError={Boolean(errors.label)}
          onChangeText={form.setLabel}
          onFocus={onLabelFocus}
          onBlur={onLabelBlur}
        />
        <PadInput form={form} field="counts" />
        <View role="radiogroup" aria-label="Usual counts" className="flex-1 flex-row gap-1">
          {chips.map((counts) => (
            <NumberChip
              key={counts}
              value={counts}
              isChecked={counts === parseNumber(draft.counts)}
              onPress={() => form.selectOption({ counts: String(counts) })}
            />
          ))}
        </View>
      </View>
      <ErrorNotice message={errors.label} />
      <ErrorNotice message={errors.counts} />
    </>
  );
}
