import Mail from "lucide-react-native/icons/mail";

import type { MailServer } from "@/drill/mail-server";
import { useServices } from "@/services/services-context";
import { Row } from "@/ui/rows";

/** Describes the delivery method that Email PDF will use. */
export function MailMethodRow({ server }: { readonly server?: MailServer }) {
  const { openDraft, secrets } = useServices().mail;
  if (server) {
    return <Row icon={Mail} label={`Sends to ${server.to}`} detail={`Through ${server.host}`} />;
  }
  if (openDraft) {
    return (
      <Row
        icon={Mail}
        label="Opens in a new tab"
        detail="Print the pages there, or save them as a PDF. Email PDF then offers a draft to attach the saved file to."
      />
    );
  }
  const detail = secrets
    ? "Or set a mail server in Settings"
    : "Or the share sheet, if there is none";
  return <Row icon={Mail} label="Sends with your mail app" detail={detail} />;
}
