import { View } from "react-native";

import { HashMismatchNotice } from "@/components/hash-mismatch-notice";
import { listCountsAssumptions } from "@/drill/sheet/preview";
import { Input, ShortInput } from "@/ui/input";
import { ErrorNotice, Notice } from "@/ui/notice";
import { Text } from "@/ui/text";

import type { SheetPreview } from "../use-sheet-preview";
import type { SheetText } from "../use-sheet-text";
import { PasteInstructions } from "./paste-instructions";
import { PerformerPicker } from "./performer-picker";

const RANGE_INPUTS = [
  { bound: "from", label: "From" },
  { bound: "to", label: "To" },
] as const;

interface Props {
  readonly sheet: SheetText;
  readonly preview: SheetPreview;
}

/** The header of the preview list: text input, notices, performer picker and label range. */
export function SheetControls({ sheet, preview }: Props) {
  const { performers, selectedPerformer, isEmpty } = sheet;
  return (
    <View className="gap-3 px-4 pt-1 pb-3">
      <Input
        label="Sheet text"
        placeholder={
          isEmpty
            ? "Paste or type your sheet here"
            : "Your text has been read, but is too long to show here. Paste or type to replace it."
        }
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        textAlignVertical="top"
        value={sheet.inputText ?? ""}
        onChangeText={sheet.replaceText}
        className={sheet.inputText === null ? "h-16" : "h-33"}
      />
      <ErrorNotice message={sheet.inputError} />
      {performers.length === 0 && !isEmpty && (
        <ErrorNotice message="No line here looks like a set." />
      )}
      {performers.length === 0 && <PasteInstructions />}
      {sheet.hashTypes.map((hashType) => (
        <HashMismatchNotice key={hashType} source="sheet" hashType={hashType} />
      ))}
      {performers.length > 1 && (
        <PerformerPicker
          performers={performers}
          selected={selectedPerformer}
          onSelect={sheet.selectPerformer}
        />
      )}
      {selectedPerformer && (
        <>
          {listCountsAssumptions(selectedPerformer.rows).map((title) => (
            <Notice key={title} kind="info" title={title} />
          ))}
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="section" color="muted" className="grow">
              Take sets
            </Text>
            {RANGE_INPUTS.map(({ bound, label }) => (
              <ShortInput
                key={bound}
                label={label}
                caption={label}
                width={100}
                keyboardType="numbers-and-punctuation"
                value={preview.rangeText[bound]}
                hasError={preview.rangeError !== null}
                onChangeText={(text) => preview.setRangeBound(bound, text)}
              />
            ))}
          </View>
          <ErrorNotice message={preview.rangeError} />
        </>
      )}
    </View>
  );
}
