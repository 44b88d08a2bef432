import { useEffect, useState } from "react";

import { mailServerSchema, type MailServer } from "@/drill/mail-server";
import { parseNumber } from "@/drill/numbers";
import { getFieldErrors } from "@/drill/validation-errors";
import { PATHS } from "@/hooks/navigation";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import type { Secrets } from "@/services/services";
import { SAVE_FAILED_MESSAGE } from "@/state/book-slice";
import { updateSettings } from "@/state/edits";
import { useApplyEdit, useSettings } from "@/state/use-store";
import { useExclusiveTask } from "@/ui/use-exclusive-task";

type Security = MailServer["security"];
export type TextField = "host" | "port" | "user" | "password" | "from" | "to";
type FormFields = Readonly<Record<TextField, string>> & { readonly security: Security };

const DEFAULT_PORTS = { tls: "465", starttls: "587", none: "25" } as const;
const EMPTY_FIELDS = { host: "", security: "tls", user: "", from: "", to: "" } as const;

function validateFields(fields: FormFields) {
  const supportsAuth = fields.security !== "none";
  const user = supportsAuth ? fields.user.trim() : "";
  const password = supportsAuth ? fields.password : "";
  const result = mailServerSchema.safeParse({ ...fields, user, port: parseNumber(fields.port) });

  const errors: Partial<Record<TextField, string>> = getFieldErrors(result.error);
  if (user && !password) errors.password = "Enter this user's password.";
  if (password && !user) errors.user = "Enter the user that this password is for.";
  return { supportsAuth, server: result.data, password, errors };
}

export function useMailServerForm(secrets: Secrets) {
  const applyEdit = useApplyEdit();
  const [storedServer] = useState(useSettings().mailServer);
  const [storedPassword, setStoredPassword] = useState("");
  const [changedFields, setChangedFields] = useState<Partial<FormFields>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const guard = useLeaveGuard(Object.keys(changedFields).length > 0, PATHS.settings);
  const { runExclusive } = useExclusiveTask();

  useEffect(() => {
    if (!storedServer) return;
    void secrets.readPassword().then((value) => setStoredPassword(value ?? ""));
  }, [secrets, storedServer]);

  const fields: FormFields = {
    ...EMPTY_FIELDS,
    ...storedServer,
    port: String(storedServer?.port ?? DEFAULT_PORTS.tls),
    password: storedPassword,
    ...changedFields,
  };
  const { supportsAuth, server, password, errors } = validateFields(fields);

  const persistServer = (mailServer: MailServer | undefined) =>
    runExclusive(async () => {
      try {
        // Deleted first, so that a partial failure cannot send the old password to the new host.
        await secrets.deletePassword();
        const errorMessage = await applyEdit(updateSettings({ mailServer }));
        if (errorMessage) return setSaveError(errorMessage);
        if (mailServer && password) await secrets.writePassword(password);
        guard.forceClose();
      } catch {
        setSaveError(SAVE_FAILED_MESSAGE);
      }
    });

  return {
    fields,
    supportsAuth,
    hasStoredServer: storedServer !== undefined,
    errors: isSubmitted ? errors : {},
    saveError,
    guard,
    setField: (field: TextField, text: string) =>
      setChangedFields((oldFields) => ({ ...oldFields, [field]: text })),
    setSecurity(security: Security) {
      const hasCustomPort = fields.port !== DEFAULT_PORTS[fields.security];
      const port = hasCustomPort ? fields.port : DEFAULT_PORTS[security];
      setChangedFields({ ...changedFields, security, port });
    },
    async saveServer() {
      setIsSubmitted(true);
      if (Object.keys(errors).length === 0) await persistServer(server);
    },
    removeServer: () => persistServer(undefined),
  };
}
