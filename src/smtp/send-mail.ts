import type { MailServer } from "@/drill/mail-server";

import { SmtpError, openConnection, type SocketFactory } from "./connection";
import { encodeBase64, serializeMessage, type MailMessage } from "./mime";

export const REPLY_TIMEOUT_MS = 20_000;
/** Includes the upload of the message over a slow mobile connection. */
const DATA_TIMEOUT_MS = 200_000;
const QUIT_TIMEOUT_MS = 2_000;
const EHLO_COMMAND = "EHLO [127.0.0.1]";

/** Sends `message` through `server`. Throws an `SmtpError` on any failure. */
export async function sendMail(
  createSocket: SocketFactory,
  server: MailServer & { readonly password: string | null },
  message: MailMessage,
): Promise<void> {
  const { host, port, security, user, password, from, to } = server;
  const requiresAuth = user !== "" && security !== "none";
  if (requiresAuth && !password) {
    throw new SmtpError("Enter the mail server's password in Settings.");
  }

  const socketOptions = { host, port, useTls: security === "tls" };
  const { socket, writeLine, readReply } = openConnection(createSocket, socketOptions);

  /** `description` completes the user-facing message "<host> refused …". */
  async function readPositiveReply(description: string, timeoutMs = REPLY_TIMEOUT_MS) {
    const { code, text } = await readReply(timeoutMs);
    if (code < 400) return text;
    const [firstLine = ""] = text.split(/\r?\n/);
    throw new SmtpError(`${host} refused ${description} (${firstLine.slice(0, 120)}).`);
  }

  async function sendCommand(command: string, description: string, timeoutMs?: number) {
    writeLine(command);
    return readPositiveReply(description, timeoutMs);
  }

  try {
    await readPositiveReply("the connection");
    let ehloReply = await sendCommand(EHLO_COMMAND, "the connection");
    if (security === "starttls") {
      if (!/^250.STARTTLS\b/im.test(ehloReply)) {
        throw new SmtpError(`${host} doesn't offer STARTTLS, so nothing was sent.`);
      }
      socket.prepareTls?.();
      await sendCommand("STARTTLS", "STARTTLS");
      socket.startTls();
      ehloReply = await sendCommand(EHLO_COMMAND, "the connection");
    }
    if (requiresAuth && password) {
      for (const command of buildAuthCommands(ehloReply, user, password)) {
        await sendCommand(command, "the user name or password");
      }
    }
    await sendCommand(`MAIL FROM:<${from}>`, `the sender ${from}`);
    await sendCommand(`RCPT TO:<${to}>`, `the recipient ${to}`);
    await sendCommand("DATA", "the message");
    await sendCommand(`${serializeMessage(server, message)}\r\n.`, "the message", DATA_TIMEOUT_MS);
    // The server has accepted the message, so a failed QUIT is not an error.
    await sendCommand("QUIT", "QUIT", QUIT_TIMEOUT_MS).catch(() => undefined);
  } finally {
    socket.close();
  }
}

function buildAuthCommands(ehloReply: string, user: string, password: string): string[] {
  if (/^250.AUTH\b.*\bPLAIN\b/im.test(ehloReply)) {
    return [`AUTH PLAIN ${encodeBase64(`\0${user}\0${password}`)}`];
  }
  if (/^250.AUTH\b.*\bLOGIN\b/im.test(ehloReply)) {
    return ["AUTH LOGIN", encodeBase64(user), encodeBase64(password)];
  }
  throw new SmtpError("The mail server doesn't take a login by password.");
}
