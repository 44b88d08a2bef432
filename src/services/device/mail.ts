import { File } from "expo-file-system";
import { MailComposerStatus, composeAsync, isAvailableAsync } from "expo-mail-composer";

import { SmtpError, type SocketFactory } from "@/smtp/connection";
import { sendMail } from "@/smtp/send-mail";

import {
  ServiceError,
  type MailRequest,
  type MailResult,
  type MailService,
  type Secrets,
} from "../services";

const MESSAGE_BODY = "Your sets are attached, ready to print.";

async function openComposer(subject: string, uri: string): Promise<MailResult> {
  if (!(await isAvailableAsync())) throw new ServiceError("This phone has no mail account.");
  try {
    const { status } = await composeAsync({ subject, body: MESSAGE_BODY, attachments: [uri] });
    return status === MailComposerStatus.SENT ? "sent" : "cancelled";
  } catch {
    throw new ServiceError("No mail app could be opened.");
  }
}

/** `createSocket` is null in a build without sockets, which always uses the mail composer. */
export function createDeviceMail(
  createSocket: SocketFactory | null,
  secrets: Secrets,
): MailService {
  async function sendPdf(uri: string, { server, subject }: MailRequest): Promise<MailResult> {
    if (!server || !createSocket) return openComposer(subject, uri);

    const file = new File(uri);
    const attachment = { name: file.name, base64: await file.base64() };
    const message = { subject, body: MESSAGE_BODY, attachment };
    await sendMail(createSocket, { ...server, password: await secrets.readPassword() }, message);
    return "sent";
  }

  return {
    secrets: createSocket ? secrets : undefined,
    createMailer: (request) => ({
      async compose(uri) {
        try {
          return await sendPdf(uri, request);
        } catch (error) {
          const isUserFacing = error instanceof SmtpError || error instanceof ServiceError;
          request.onFailure(isUserFacing ? error.message : "The PDF couldn't be attached.");
          return "unavailable";
        }
      },
    }),
  };
}
