import "./global.css";

import { ExpoRoot } from "expo-router";
import type { PropsWithChildren } from "react";

import { Providers } from "./providers";
import type { Services } from "./services/services";

const routes = require.context("./app");

export function Root({ services, children }: PropsWithChildren<{ readonly services: Services }>) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
      {children}
    </Providers>
  );
}
