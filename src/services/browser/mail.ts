import type { MailService } from "../services";

export const browserMail: MailService = {
  createMailer: ({ onFailure }) => ({
    async compose() {
      onFailure("A browser can't attach a file to an email.");
      return "unavailable";
    },
  }),

  openDraft(subject) {
    const singleLineSubject = subject.replace(/[\p{Cc}\p{Cs}]+/gu, " ");
    window.open(`mailto:?subject=${encodeURIComponent(singleLineSubject)}`, "_self");
  },
};
