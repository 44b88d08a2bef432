import { createStore } from "zustand/vanilla";

import type { MailRequest, MailResult, Printer, Services } from "@/services/services";
import { createMemorySecrets } from "@test/memory-secrets";

interface PendingMessage extends MailRequest {
  readonly fileName: string;
  readonly html: string;
  resolveResult(result: MailResult): void;
}

export const outboxStore = createStore<{ pendingMessage?: PendingMessage }>(() => ({}));

/** A mailer that publishes each message to `outboxStore`, and a printer that records the HTML. */
export function createFakeMailServices(printer: Printer): Pick<Services, "mail" | "printer"> {
  let attachment = { html: "", fileName: "" };
  return {
    printer: {
      ...printer,
      async createPdf(html, fileName) {
        attachment = { html, fileName };
        return fileName;
      },
    },
    mail: {
      secrets: createMemorySecrets(),
      createMailer: (request) => ({
        async compose() {
          const result = await new Promise<MailResult>((resolveResult) => {
            outboxStore.setState({ pendingMessage: { ...request, ...attachment, resolveResult } });
          });
          outboxStore.setState({ pendingMessage: undefined });
          return result;
        },
      }),
    },
  };
}
