import Delete from "lucide-react-native/icons/delete";
import { Pressable, View } from "react-native";

import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useKeyDown } from "@/ui/use-key-down";

import { BACKSPACE, FRACTION_KEYS } from "../form-state";

const KEY_ROWS = [
  ["1", "2", "3", "4", "5", "¼", "½"],
  ["6", "7", "8", "9", "0", "¾", BACKSPACE],
];

interface Props {
  readonly allowsFractions: boolean;
  onKey(key: string): void;
}

export function NumberPad({ allowsFractions, onKey }: Props) {
  useKeyDown((key) => {
    if (key === BACKSPACE || /^[\d.,/-]$/.test(key)) onKey(key);
  });

  return (
    <View testID="number-pad" className="gap-1">
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {keys.map((key) => {
            const isDisabled = key in FRACTION_KEYS && !allowsFractions;
            return (
              <Pressable
                key={key}
                role="button"
                aria-label={key}
                disabled={isDisabled}
                onPress={() => onKey(key)}
                className={`min-h-11 flex-1 items-center justify-center rounded-control border-b border-border bg-raised active:bg-border ${isDisabled ? "opacity-40" : ""}`}
              >
                {key === BACKSPACE ? (
                  <Icon icon={Delete} />
                ) : (
                  <Text variant="strongSpan" limitScaling className="text-[21px] leading-[28px]">
                    {key}
                  </Text>
                )}
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
