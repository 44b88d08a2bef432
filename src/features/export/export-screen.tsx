import GitCommitHorizontal from "lucide-react-native/icons/git-commit-horizontal";
import Mail from "lucide-react-native/icons/mail";
import Printer from "lucide-react-native/icons/printer";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { FallbackScreen } from "@/components/fallback-screen";
import type { SongProps } from "@/components/song-route";
import { formatHashType } from "@/drill/format";
import { formatQuantity } from "@/drill/text";
import { getSongPath, navigateBack } from "@/hooks/navigation";
import { useHasSetsReadError, useSets, useSettings } from "@/state/use-store";
import { Button, ButtonStack } from "@/ui/button";
import { Header } from "@/ui/header";
import { Notice, NoticeButton } from "@/ui/notice";
import { RowGroup, Section, SwitchRow } from "@/ui/rows";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { LayoutChoice } from "./components/layout-choice";
import { MailMethodRow } from "./components/mail-method-row";
import { useExport } from "./use-export";

export function ExportScreen({ song }: SongProps) {
  const { options, updateOptions, server, pendingAction, notice, emailPdf, printPdf } =
    useExport(song);
  const setCount = useSets(song.id).length;
  const hasReadError = useHasSetsReadError(song.id);
  const { hashType } = useSettings();
  if (setCount === 0) {
    return <FallbackScreen title="Nothing to print" detail="Add sets to this song first." />;
  }

  return (
    <Screen
      header={<Header title="Export PDF" onClose={() => navigateBack(getSongPath(song.id))} />}
      footer={
        <>
          {notice && (
            <Notice {...notice}>
              {notice.openDraft && (
                <NoticeButton label="Open email draft" onPress={notice.openDraft} />
              )}
            </Notice>
          )}
          <ButtonStack>
            <Button
              label="Email PDF"
              icon={Mail}
              isBusy={pendingAction === "email"}
              disabled={pendingAction === "print"}
              className="grow"
              onPress={emailPdf}
            />
            <Button
              label="Print"
              preset="soft"
              icon={Printer}
              isBusy={pendingAction === "print"}
              disabled={pendingAction === "email"}
              className="grow"
              onPress={printPdf}
            />
          </ButtonStack>
        </>
      }
    >
      <Text variant="name">
        {song.title}
        <Text
          variant="span"
          color="muted"
        >{` · ${formatQuantity(setCount, "set")} · ${formatHashType(hashType)}`}</Text>
      </Text>
      {hasReadError && (
        <Notice kind="warning" title="Some sets couldn't be read, and won't be printed." />
      )}
      <Section title="Layout">
        <LayoutChoice
          hasDiagrams={options.hasDiagrams}
          onChange={(hasDiagrams) => updateOptions({ hasDiagrams })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          label="Include halfway points"
          icon={GitCommitHorizontal}
          isOn={options.showHalfway}
          onChange={(showHalfway) => updateOptions({ showHalfway })}
        />
        <SwitchRow
          label="Diagrams in Marcher View"
          icon={RotateCw}
          isOn={options.marcherView}
          onChange={(marcherView) => updateOptions({ marcherView })}
        />
        <MailMethodRow server={server} />
      </RowGroup>
    </Screen>
  );
}
