import { randomUUID } from "node:crypto";

import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { Providers } from "@/providers";

import { createMemoryStorage } from "../memory-storage";

/** Renders the native component tree at `path`, and returns the mock services that it uses. */
export async function renderApp(path, storageItems, serviceOverrides = {}) {
  const services = {
    storage: createMemoryStorage(storageItems),
    files: { shareFile: jest.fn(async () => undefined) },
    printer: { createPdf: jest.fn(async (_html, name) => `file:///cache/${name}`) },
    mail: {},
    haptics: { triggerImpact: jest.fn() },
    generateId: randomUUID,
    ...serviceOverrides,
  };
  const wrapper = ({ children }) => <Providers services={services}>{children}</Providers>;
  renderRouter("./src/app", { initialUrl: path, wrapper });
  await screen.findAllByRole("heading");
  return services;
}

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}
