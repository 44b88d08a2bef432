import { router } from "expo-router";
import Server from "lucide-react-native/icons/server";

import { PATHS } from "@/hooks/navigation";
import { useServices } from "@/services/services-context";
import { useSettings } from "@/state/use-store";
import { LinkRow, Row } from "@/ui/rows";

export const NO_SOCKETS_MESSAGE =
  "Not available in a browser or Expo Go, which can't connect to one";

export function MailServerRow() {
  const { mailServer } = useSettings();
  if (!useServices().mail.secrets) {
    return <Row label="Mail server" icon={Server} detail={NO_SOCKETS_MESSAGE} />;
  }
  return (
    <LinkRow
      label="Mail server"
      icon={Server}
      detail={
        mailServer ? `${mailServer.host}, to ${mailServer.to}` : "Not set: your mail app is used"
      }
      onPress={() => router.navigate(PATHS.mailServer)}
    />
  );
}
