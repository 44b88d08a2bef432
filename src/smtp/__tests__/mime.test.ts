import * as fc from "fast-check";
import { simpleParser } from "mailparser";

import { serializeMessage } from "../mime";

function buildSource({ subject = "Opener", name = "Opener.pdf" }) {
  const addresses = { from: "marcher@example.com", to: "printer@example.com" };
  const attachment = { name, base64: "QUJD".repeat(100) };
  return serializeMessage(addresses, { subject, body: "Attached.", attachment });
}

test.each(['Señor → <up> & "out" 🎺', "=?UTF-8?B?QQ==?="])(
  "the subject %j is delivered unchanged",
  async (subject) => {
    expect((await simpleParser(buildSource({ subject }))).subject).toBe(subject);
  },
);

test.each(["Opener (2).pdf", "Señor's 曲 (2).pdf"])(
  "the attachment name %j is delivered unchanged",
  async (name) => {
    const { attachments } = await simpleParser(buildSource({ name }));
    expect(attachments[0].filename).toBe(name);
  },
);

test.each(["subject", "name"])("a line break in the %s cannot add a header", (field) => {
  expect(buildSource({ [field]: "Opener\r\nBcc: other@example.com" })).not.toMatch(/^Bcc:/m);
});

test("property: every line is ASCII of at most 78 columns", () => {
  const textArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const lines = buildSource({ subject: text, name: text }).split("\r\n");
      expect(lines.filter((line) => !/^[ -~]{0,78}$/.test(line))).toEqual([]);
    }),
  );
});
