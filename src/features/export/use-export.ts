import { useState } from "react";

import { createFileName, type Song } from "@/drill/song";
import type { PrintOptions } from "@/pdf/print-job";
import { renderSongHtml } from "@/pdf/song-html";
import { ServiceError } from "@/services/services";
import { useServices } from "@/services/services-context";
import { useSets, useSettings } from "@/state/use-store";
import type { NoticeContent } from "@/ui/notice";
import { useExclusiveTask } from "@/ui/use-exclusive-task";

type ExportAction = "email" | "print";

const DEFAULT_ERROR_MESSAGES: Readonly<Record<ExportAction, string>> = {
  email: "Couldn't make the PDF. Try again.",
  print: "Couldn't print. Try again.",
};

export function useExport({ id, title }: Song) {
  const { printer, mail, files } = useServices();
  const sets = useSets(id);
  const settings = useSettings();
  const [options, setOptions] = useState<PrintOptions>({
    hasDiagrams: false,
    showHalfway: settings.showHalfway,
    marcherView: settings.marcherView,
  });
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null);
  const [notice, setNotice] = useState<(NoticeContent & { openDraft?(): void }) | null>(null);
  const { runExclusive } = useExclusiveTask();

  const server = mail.secrets ? settings.mailServer : undefined;
  const fileName = createFileName(title, "pdf");
  const subject = `${title}: set book`;

  async function emailHtml(html: string) {
    const uri = await printer.createPdf(html, fileName);
    let errorMessage = "Mail isn't available.";
    function onFailure(message: string) {
      errorMessage = message;
    }
    const result = await mail.createMailer({ server, subject, onFailure }).compose(uri);

    // Android's composer reports "sent" even after a cancel, so only SMTP delivery is confirmed.
    if (result === "sent" && server) setNotice({ kind: "success", title: `Sent to ${server.to}.` });
    if (result === "unavailable") await offerFallback(uri, errorMessage);
  }

  async function offerFallback(uri: string, errorMessage: string) {
    const { openDraft } = mail;
    if (openDraft) {
      const detail = "Save the pages in the new tab as a PDF, then attach that file to the draft.";
      setNotice({ kind: "info", title: errorMessage, detail, openDraft: () => openDraft(subject) });
      return;
    }
    try {
      const detail = "Use the share sheet to send the PDF another way.";
      setNotice({ kind: "warning", title: errorMessage, detail });
      await files.shareFile({ uri, name: fileName, mimeType: "application/pdf" });
    } catch {
      const detail = "The share sheet couldn't be opened either.";
      setNotice({ kind: "error", title: errorMessage, detail });
    }
  }

  const runExport = (action: ExportAction, deliverHtml: (html: string) => Promise<void>) =>
    runExclusive(async () => {
      setPendingAction(action);
      setNotice(null);
      try {
        const job = { title, sets, settings, ...options };
        await deliverHtml(renderSongHtml(job, printer.needsPageMargins));
      } catch (error) {
        const message =
          error instanceof ServiceError ? error.message : DEFAULT_ERROR_MESSAGES[action];
        setNotice({ kind: "error", title: message });
      }
      setPendingAction(null);
    });

  return {
    options,
    updateOptions: (changes: Partial<PrintOptions>) => setOptions({ ...options, ...changes }),
    server,
    pendingAction,
    notice,
    emailPdf: () => runExport("email", emailHtml),
    printPdf: () => runExport("print", printer.printHtml),
  };
}
