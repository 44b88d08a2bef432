import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { screen } from "expo-router/testing-library";

import { createDeviceMail } from "@/services/device/mail";
import { buildSet, buildStorageItems } from "@test/builders";
import { pressControl, renderApp } from "@test/jest/render-app";
import { createMemorySecrets } from "@test/memory-secrets";

jest.mock("expo-mail-composer", () => ({
  MailComposerStatus: { SENT: "sent" },
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));

const SETS = [buildSet("1", 0, "S1 on 40 · on FH"), buildSet("2", 16, "S1 on 30 · on FH")];
const PDF_URI = "file:///cache/Opener.pdf";

let services;

beforeEach(async () => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockReset().mockResolvedValue({ status: "sent" });
  const mail = createDeviceMail(null, createMemorySecrets());
  services = await renderApp("/export/song-1", buildStorageItems({ Opener: SETS }), { mail });
});

test("acceptance 9: the composer receives a PDF with halfway coordinates", async () => {
  await pressControl("Email PDF");
  expect(services.printer.createPdf).toHaveBeenCalledWith(
    expect.stringContaining("S1 on 35 · on FH"),
    "Opener.pdf",
  );
  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ attachments: [PDF_URI] }));
});

test("with no mail account, it shows the reason and opens the share sheet", async () => {
  isAvailableAsync.mockResolvedValue(false);
  await pressControl("Email PDF");
  expect(screen.getByText("This phone has no mail account.")).toBeVisible();
  expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ uri: PDF_URI }));
});

test.each(["cancelled", "saved"])("the status %j opens no share sheet", async (status) => {
  composeAsync.mockResolvedValue({ status });
  await pressControl("Email PDF");
  expect(services.files.shareFile).not.toHaveBeenCalled();
});

test("a second press during an export is ignored", async () => {
  services.printer.createPdf.mockReturnValue(new Promise(() => undefined));
  await pressControl("Email PDF");
  await pressControl("Email PDF");
  expect(services.printer.createPdf).toHaveBeenCalledTimes(1);
});

test("a printer error is shown in plain words", async () => {
  services.printer.createPdf.mockRejectedValue(new Error("ERR_PDF_NOT_RENDERED"));
  await pressControl("Email PDF");
  expect(screen.getByText("Couldn't make the PDF. Try again.")).toBeVisible();
});
