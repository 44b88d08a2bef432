interface SocketOptions {
  readonly host: string;
  readonly port: number;
  readonly useTls: boolean;
}

/**
 * With TLS, an implementation must transfer no data until it has verified the certificate chain
 * and the host name, and must call `onError` if verification fails.
 */
interface Socket {
  write(text: string): void;
  /** Called before the STARTTLS command is written. */
  prepareTls?(): void;
  startTls(): void;
  close(): void;
}

interface SocketListeners {
  onData(text: string): void;
  onError(error: Error): void;
  onClose(): void;
}

export type SocketFactory = (options: SocketOptions, listeners: SocketListeners) => Socket;

/** An error whose `message` is user-facing text. */
export class SmtpError extends Error {}

const MAX_REPLY_LENGTH = 16_384;
/** In a multiline reply, every line but the final one has a hyphen after its code. */
const FINAL_REPLY_LINE = /^(\d{3})(?: .*)?\r?\n/m;
/** Apple's Secure Transport reports certificate errors only as OSStatus codes, such as -9807. */
const CERTIFICATE_ERROR = /certif|trust anchor|subject ?alt|-98(?:0[78]|1[2-5]|43)\b/i;

function describeSocketError({ message }: Error, { host, port }: SocketOptions): string {
  if (CERTIFICATE_ERROR.test(message)) {
    return `The certificate of ${host} couldn't be verified, so nothing was sent.`;
  }
  if (/ssl|tls|handshake/i.test(message)) {
    return `No secure connection could be made to ${host}. Check its port and security.`;
  }
  return `Couldn't reach ${host} on port ${port}.`;
}

/** Opens a socket and buffers its data into complete SMTP replies. */
export function openConnection(createSocket: SocketFactory, options: SocketOptions) {
  const { host } = options;
  let buffer = "";
  let connectionError: SmtpError | undefined;
  let notifyReader = () => {};

  function failConnection(message: string) {
    connectionError ??= new SmtpError(message);
    notifyReader();
  }

  const socket = createSocket(options, {
    onData(text) {
      buffer += text;
      if (buffer.length > MAX_REPLY_LENGTH) failConnection(`${host} is not a mail server.`);
      notifyReader();
    },
    onError: (error) => failConnection(describeSocketError(error, options)),
    onClose: () => failConnection(`${host} closed the connection.`),
  });

  async function readReply(timeoutMs: number) {
    const timer = setTimeout(() => failConnection(`${host} didn't answer in time.`), timeoutMs);
    while (!FINAL_REPLY_LINE.test(buffer) && !connectionError) {
      await new Promise<void>((resolve) => {
        notifyReader = resolve;
      });
    }
    clearTimeout(timer);

    const match = FINAL_REPLY_LINE.exec(buffer);
    if (!match) throw connectionError;
    const text = buffer.slice(0, match.index + match[0].length);
    // Discarding trailing data prevents plaintext response injection across STARTTLS.
    buffer = "";
    return { code: Number(match[1]), text };
  }

  function writeLine(line: string) {
    if (connectionError) throw connectionError;
    socket.write(`${line}\r\n`);
  }

  return { socket, writeLine, readReply };
}
