import { randomUUID } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";

import { generate } from "selfsigned";
import { SMTPServer } from "smtp-server";

export const LOOPBACK_HOST = "127.0.0.1";

/** Generates a self-signed certificate for the IP address `ip`. */
export async function generateCertificate(ip) {
  const { private: key, cert } = await generate([{ name: "commonName", value: randomUUID() }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip }] }],
  });
  return { key, cert };
}

/** Returns a `SocketFactory` on Node's sockets that trusts only `trustedCertificates`. */
export function createNodeSocketFactory(trustedCertificates) {
  const ca = trustedCertificates.map(({ cert }) => cert);
  return ({ host, port, useTls }, { onData, onError, onClose }) => {
    const addListeners = (target) =>
      target.setEncoding("utf8").on("data", onData).on("error", onError).on("close", onClose);
    let socket = addListeners(useTls ? tls.connect({ host, port, ca }) : net.connect(port, host));
    return {
      write: (text) => socket.write(text),
      startTls() {
        socket = addListeners(tls.connect({ socket: socket.off("close", onClose), host, ca }));
      },
      close: () => socket.destroy(),
    };
  };
}

/** Starts an SMTP server on an ephemeral loopback port, with random credentials. */
export async function startSmtpServer(options) {
  const credentials = { user: randomUUID(), password: randomUUID() };
  const receivedPasswords = [];
  const receivedMessages = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      receivedPasswords.push(password);
      const isValid = username === credentials.user && password === credentials.password;
      callback(isValid ? null : new Error("Invalid credentials"), { user: username });
    },
    async onData(stream, _session, callback) {
      receivedMessages.push(Buffer.concat(await stream.toArray()));
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection, which emits an error here.
  server.on("error", () => undefined);
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  const { port } = server.server.address();
  const close = () => new Promise((resolve) => server.close(resolve));
  return { port, ...credentials, receivedPasswords, receivedMessages, close };
}
