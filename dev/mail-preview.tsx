import AtSign from "lucide-react-native/icons/at-sign";
import Mail from "lucide-react-native/icons/mail";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useStore } from "zustand";

import { useServices } from "@/services/services-context";
import { Button } from "@/ui/button";
import { Dialog, DialogActions } from "@/ui/dialog";
import { LinkRow, Row, RowGroup } from "@/ui/rows";

import { outboxStore } from "./fake-mail";

/** Shows the fake mailer's pending message, with a button for each `MailResult`. */
export function MailPreview() {
  const { pendingMessage } = useStore(outboxStore);
  const { printer } = useServices();
  if (!pendingMessage) return null;

  const { server, subject, fileName, html, resolveResult, onFailure } = pendingMessage;
  const handleCancel = () => resolveResult("cancelled");
  function simulateFailure() {
    onFailure("The mail stand-in was told to fail.");
    resolveResult("unavailable");
  }

  return (
    <Dialog title="Mail stand-in" onClose={handleCancel}>
      <RowGroup>
        <Row
          icon={AtSign}
          label={server?.to ?? "Your mail app"}
          detail={server && `From ${server.from}, through ${server.host}`}
        />
        <Row icon={Mail} label={subject} />
        <LinkRow
          icon={Paperclip}
          label={fileName}
          detail="Open the attachment"
          onPress={() => void printer.printHtml(html)}
        />
      </RowGroup>
      <DialogActions
        confirmLabel="Send"
        onConfirm={() => resolveResult("sent")}
        onCancel={handleCancel}
      />
      <Button label="Fail instead" preset="plain" onPress={simulateFailure} />
    </Dialog>
  );
}
