import { startStaticServer } from "./static-server";

export default async function serveBuilds() {
  const appServer = await startStaticServer("dist/web");
  const demoServer = await startStaticServer("dev/dist");
  process.env.APP_URL = appServer.url;
  process.env.DEMO_URL = demoServer.url;

  return function stopServers() {
    appServer.close();
    demoServer.close();
  };
}
