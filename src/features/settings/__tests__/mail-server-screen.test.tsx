import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "@test/jest/render-app";
import { createMemorySecrets } from "@test/memory-secrets";

const PASSWORD = randomUUID();
const FIELD_VALUES = {
  Host: " smtp.example.com ",
  User: "marcher",
  Password: PASSWORD,
  From: "marcher@example.com",
  To: "printer@example.com",
};

let secrets;
let storage;

async function submitForm(fieldValues) {
  await pressControl(/Mail server/);
  for (const [label, text] of Object.entries(fieldValues)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressControl("Save");
}

beforeEach(async () => {
  secrets = createMemorySecrets();
  ({ storage } = await renderApp("/settings", {}, { mail: { secrets } }));
});

test("the server is saved with TLS on port 465 by default", async () => {
  await submitForm(FIELD_VALUES);
  const { mailServer } = JSON.parse(storage.items.get("settings"));
  expect(mailServer).toMatchObject({ host: "smtp.example.com", security: "tls", port: 465 });
});

test("the password is saved only to secure storage", async () => {
  await submitForm(FIELD_VALUES);
  expect(await secrets.readPassword()).toBe(PASSWORD);
  expect(storage.items.get("settings")).not.toContain(PASSWORD);
});

test("an invalid port shows an inline error and saves nothing", async () => {
  await submitForm({ ...FIELD_VALUES, Port: "70000" });
  expect(screen.getByText("A port is a number from 1 to 65535.")).toBeVisible();
  expect(storage.items.size).toBe(0);
});

test("Remove deletes the server and its password", async () => {
  await submitForm(FIELD_VALUES);
  await pressControl(/Mail server/);
  await pressControl("Remove");
  expect(await secrets.readPassword()).toBeNull();
  expect(JSON.parse(storage.items.get("settings")).mailServer).toBeUndefined();
});
