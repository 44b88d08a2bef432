import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

/** Serves the single-page app in `directory` on an ephemeral loopback port. */
export async function startStaticServer(directory) {
  const server = createServer(sirv(directory, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
