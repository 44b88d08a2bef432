import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { View } from "react-native";

import { FIELD_PARTS, settingsSchema, type FieldPart } from "@/drill/settings";
import { getFirstErrorMessage } from "@/drill/validation-errors";
import { updateSettings } from "@/state/edits";
import { useApplyEdit, useSettings } from "@/state/use-store";
import { Icon } from "@/ui/icon";
import { BorderlessInput } from "@/ui/input";
import { Text } from "@/ui/text";

/** Saves on every valid change, so that leaving the screen mid-edit loses nothing. */
export function NameRow({ fieldPart }: { readonly fieldPart: FieldPart }) {
  const { settingKey, defaultName } = FIELD_PARTS[fieldPart];
  const storedName = useSettings()[settingKey];
  const applyEdit = useApplyEdit();
  // Differs from `storedName` while it has trailing whitespace or is too long.
  const [draftName, setDraftName] = useState<string | null>(null);
  const nameSchema = settingsSchema.shape[settingKey];
  const { error } = nameSchema.safeParse(draftName ?? storedName);
  const isDefault = storedName === defaultName;

  function handleChangeText(text: string) {
    setDraftName(text);
    const result = nameSchema.safeParse(text);
    if (result.success) void applyEdit(updateSettings({ [settingKey]: result.data }));
  }

  function handleBlur() {
    if (!error) setDraftName(null);
  }

  return (
    <>
      <View className="flex-row items-center gap-2 pl-3.5">
        <Text>{defaultName}</Text>
        <BorderlessInput
          label={`${defaultName} name`}
          placeholder={defaultName}
          returnKeyType="done"
          autoCorrect={false}
          value={draftName ?? (isDefault ? "" : storedName)}
          hasError={Boolean(error)}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          className={`flex-1 py-3 pr-10 text-right text-[16px] ${isDefault ? "font-body" : "font-strong"}`}
        />
        <View className="pointer-events-none absolute right-3">
          <Icon icon={Pencil} color="muted" size={18} />
        </View>
      </View>
      {error && (
        <Text role="alert" variant="smallStrong" color="danger" className="px-3.5 pb-2 text-right">
          {getFirstErrorMessage(error)}
        </Text>
      )}
    </>
  );
}
