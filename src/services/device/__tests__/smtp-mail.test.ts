import { randomBytes } from "node:crypto";

import { File } from "expo-file-system";
import { simpleParser } from "mailparser";

import { REPLY_TIMEOUT_MS } from "@/smtp/send-mail";
import { createMemorySecrets } from "@test/memory-secrets";
import {
  LOOPBACK_HOST,
  createNodeSocketFactory,
  generateCertificate,
  startSmtpServer,
} from "@test/smtp";

import { createDeviceMail } from "../mail";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-mail-composer", () => ({}));

const PDF_BYTES = randomBytes(300_001);

let certificates;
let smtpServer;

beforeAll(async () => {
  File.mockReturnValue({ name: "Opener.pdf", base64: async () => PDF_BYTES.toString("base64") });
  certificates = {
    valid: await generateCertificate(LOOPBACK_HOST),
    untrusted: await generateCertificate(LOOPBACK_HOST),
    wrongName: await generateCertificate("127.0.0.2"),
  };
});

afterEach(() => {
  jest.useRealTimers();
  return smtpServer.close();
});

async function startServer(security, options = {}) {
  smtpServer = await startSmtpServer({
    secure: security === "tls",
    ...certificates.valid,
    ...options,
  });
}

async function composeMail(
  security,
  { user = smtpServer.user, password = smtpServer.password } = {},
) {
  const createSocket = createNodeSocketFactory([certificates.valid, certificates.wrongName]);
  const addresses = { from: "marcher@example.com", to: "printer@example.com" };
  const server = { host: LOOPBACK_HOST, port: smtpServer.port, security, user, ...addresses };
  const onFailure = jest.fn();
  const result = await createDeviceMail(createSocket, createMemorySecrets(password))
    .createMailer({ server, subject: "Opener", onFailure })
    .compose("file:///cache/Opener.pdf");
  return { result, errorMessage: onFailure.mock.lastCall?.[0] };
}

function expectUnavailable(outcome, expectedMessage) {
  expect(outcome).toEqual({
    result: "unavailable",
    errorMessage: expect.stringContaining(expectedMessage),
  });
}

test.each([
  ["tls", { authMethods: ["PLAIN"] }, {}],
  ["starttls", { authMethods: ["LOGIN"] }, {}],
  ["none", { authOptional: true }, { user: "" }],
])("security=%s delivers the attachment byte for byte", async (security, options, credentials) => {
  await startServer(security, options);
  expect(await composeMail(security, credentials)).toEqual({ result: "sent" });
  const { attachments } = await simpleParser(smtpServer.receivedMessages[0]);
  expect(attachments[0].content.equals(PDF_BYTES)).toBe(true);
});

test.each([
  ["tls", "untrusted"],
  ["tls", "wrongName"],
  ["starttls", "untrusted"],
  ["starttls", "wrongName"],
])("security=%s sends no password to the %s certificate", async (security, certificateName) => {
  await startServer(security, certificates[certificateName]);
  expectUnavailable(await composeMail(security), "couldn't be verified");
  expect(smtpServer.receivedPasswords).toEqual([]);
});

test("a server without STARTTLS receives no password", async () => {
  await startServer("starttls", { disabledCommands: ["STARTTLS"], allowInsecureAuth: true });
  expectUnavailable(await composeMail("starttls"), "doesn't offer STARTTLS");
  expect(smtpServer.receivedPasswords).toEqual([]);
});

test("a wrong password is reported", async () => {
  await startServer("tls");
  const outcome = await composeMail("tls", { password: `${smtpServer.password}!` });
  expectUnavailable(outcome, "refused the user name or password");
});

test("a missing password is reported", async () => {
  await startServer("tls");
  expectUnavailable(await composeMail("tls", { password: null }), "password in Settings");
});

test("a rejected recipient is reported", async () => {
  const onRcptTo = (_address, _session, callback) => callback(new Error("Unknown mailbox"));
  await startServer("tls", { onRcptTo });
  expectUnavailable(await composeMail("tls"), "refused the recipient printer@example.com");
});

test("a closed port is reported", async () => {
  await startServer("tls");
  await smtpServer.close();
  expectUnavailable(await composeMail("tls"), `Couldn't reach ${LOOPBACK_HOST}`);
});

test("a server that sends no greeting times out", async () => {
  const onConnect = () => jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
  await startServer("starttls", { onConnect });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });
  expectUnavailable(await composeMail("starttls"), "didn't answer in time");
});
