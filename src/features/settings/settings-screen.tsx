import Constants from "expo-constants";
import GitCommitHorizontal from "lucide-react-native/icons/git-commit-horizontal";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { REFERENCES, SIDES } from "@/drill/field";
import { updateSettings } from "@/state/edits";
import { useApplyEdit, useSettings } from "@/state/use-store";
import { Header } from "@/ui/header";
import { RowGroup, Section, SwitchRow } from "@/ui/rows";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { HashChoice } from "./components/hash-choice";
import { MailServerRow } from "./components/mail-server-row";
import { NameRow } from "./components/name-row";

export function SettingsScreen() {
  const settings = useSettings();
  const applyEdit = useApplyEdit();
  return (
    <Screen isAboveTabs header={<Header title="Settings" />}>
      <Section title="Hashes">
        <HashChoice />
      </Section>
      <Section title="What your band calls things">
        <RowGroup>
          {[...SIDES, ...REFERENCES].map((fieldPart) => (
            <NameRow key={fieldPart} fieldPart={fieldPart} />
          ))}
        </RowGroup>
      </Section>
      <Section title="When the field opens">
        <RowGroup>
          <SwitchRow
            label="Show halfway points"
            icon={GitCommitHorizontal}
            isOn={settings.showHalfway}
            onChange={(showHalfway) => applyEdit(updateSettings({ showHalfway }))}
          />
          <SwitchRow
            label="Marcher View"
            icon={RotateCw}
            isOn={settings.marcherView}
            onChange={(marcherView) => applyEdit(updateSettings({ marcherView }))}
          />
        </RowGroup>
      </Section>
      <Section title="Email">
        <RowGroup>
          <MailServerRow />
        </RowGroup>
      </Section>
      <Text variant="small" color="muted" className="text-center">
        {`Yardmark ${Constants.expoConfig?.version ?? ""}`}
      </Text>
    </Screen>
  );
}
