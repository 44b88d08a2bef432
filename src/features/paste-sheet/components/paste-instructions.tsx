import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import ListChecks from "lucide-react-native/icons/list-checks";

import { Row, RowGroup, Section } from "@/ui/rows";
import { Text } from "@/ui/text";

export function PasteInstructions() {
  return (
    <>
      <Section title="One set to a line, such as">
        <Text variant="strong">
          2 16 Side 1: 2.5 steps inside 40 yd ln 4 steps behind Front Hash
        </Text>
      </Section>
      <RowGroup>
        <Row icon={Copy} label="Copy your sheet" detail="Open its PDF, Select All, then Copy" />
        <Row
          icon={ClipboardPaste}
          label="Bring it here"
          detail="The whole band's is fine: you pick your own"
        />
        <Row
          icon={ListChecks}
          label="Check the preview"
          detail="Nothing is saved until you add the sets"
        />
      </RowGroup>
    </>
  );
}
