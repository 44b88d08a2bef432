import { fromByteArray } from "base64-js";

export interface MailMessage {
  readonly subject: string;
  readonly body: string;
  readonly attachment: { readonly name: string; readonly base64: string };
}

/** All parts are base64, which has no `_` or `.`, so they need no boundary check or dot-stuffing. */
const BOUNDARY = "=_yardmark";

// Code points per header line, sized so that 4-byte characters stay within 78 columns.
const ENCODED_WORD_CHUNK_LENGTH = 9;
const PARAMETER_CHUNK_LENGTH = 4;

export function encodeBase64(text: string): string {
  return fromByteArray(new TextEncoder().encode(text));
}

function wrapBase64(base64: string): string {
  return base64.replace(/.{76}(?=.)/g, "$&\r\n");
}

/** Replaces control characters in `text` with spaces, then splits it by code point. */
function splitHeaderValue(text: string, chunkLength: number): string[] {
  const singleLine = text.replace(/[\p{Cc}\p{Cs}\u2028\u2029]+/gu, " ");
  return singleLine.match(new RegExp(`.{1,${chunkLength}}`, "gu")) ?? [];
}

/** RFC 2047. ASCII is encoded too, so that `text` cannot inject a header or an encoded word. */
function encodeHeaderText(text: string): string {
  return splitHeaderValue(text, ENCODED_WORD_CHUNK_LENGTH)
    .map((chunk) => `=?UTF-8?B?${encodeBase64(chunk)}?=`)
    .join("\r\n ");
}

function encodeParameterValue(text: string): string {
  return encodeURIComponent(text).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** Uses a quoted string for a plain ASCII `name`, and RFC 2231 continuations otherwise. */
function formatFileNameParameter(name: string): string {
  if (/^[\w ().,-]+$/.test(name)) return `filename="${name}"`;
  return splitHeaderValue(name, PARAMETER_CHUNK_LENGTH)
    .map((chunk, index) => {
      const charsetPrefix = index === 0 ? "UTF-8''" : "";
      return `filename*${index}*=${charsetPrefix}${encodeParameterValue(chunk)}`;
    })
    .join(";\r\n ");
}

export function serializeMessage(
  { from, to }: { readonly from: string; readonly to: string },
  { subject, body, attachment }: MailMessage,
): string {
  const uniqueId = `${Date.now()}.${Math.random().toString(36).slice(2)}`;
  return [
    `From: <${from}>`,
    `To: <${to}>`,
    `Subject: ${encodeHeaderText(subject)}`,
    `Date: ${new Date().toUTCString().replace("GMT", "+0000")}`,
    `Message-ID: <${uniqueId}@${from.split("@")[1]}>`,
    "MIME-Version: 1.0",
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    "",
    `--${BOUNDARY}`,
    "Content-Type: text/plain; charset=UTF-8",
    "Content-Transfer-Encoding: base64",
    "",
    wrapBase64(encodeBase64(body)),
    `--${BOUNDARY}`,
    "Content-Type: application/pdf",
    "Content-Transfer-Encoding: base64",
    `Content-Disposition: attachment;\r\n ${formatFileNameParameter(attachment.name)}`,
    "",
    wrapBase64(attachment.base64),
    `--${BOUNDARY}--`,
  ].join("\r\n");
}
