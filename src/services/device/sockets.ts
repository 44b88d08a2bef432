import { NativeModules, Platform } from "react-native";
import type TcpSockets from "react-native-tcp-socket";

import type { SocketFactory } from "@/smtp/connection";

type Socket = InstanceType<typeof TcpSockets.Socket>;

interface TcpSocketsModule {
  pause(socketId: number): void;
  resume(socketId: number): void;
}

/** Returns null in a build without the `TcpSockets` native module, such as Expo Go. */
export function loadSocketFactory(): SocketFactory | null {
  const nativeModule: TcpSocketsModule | undefined = NativeModules.TcpSockets;
  if (!nativeModule) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import throws in Expo Go
  const tcp: typeof TcpSockets = require("react-native-tcp-socket");

  // Do not pass the `ca` option: on iOS it disables certificate verification.
  return ({ host, port, useTls }, { onData, onError, onClose }) => {
    const handleData = (data: { toString(): string }) => onData(data.toString());
    const addListeners = (target: Socket): Socket =>
      target.on("data", handleData).on("error", onError).on("close", onClose);

    let socket = addListeners(
      useTls ? tcp.connectTLS({ host, port }) : new tcp.Socket().connect({ host, port }),
    );
    return {
      write: (text) => socket.write(text),
      // iOS queues the TLS handshake behind a pending read, so reads pause until it has started.
      // `socket.pause()` is not usable here, because it also buffers the reply to STARTTLS.
      prepareTls() {
        if (Platform.OS === "ios") nativeModule.pause(socket._id);
      },
      startTls() {
        // The TLS socket shares the native socket's id, so both would receive each data event.
        socket.off("data", handleData);
        socket = addListeners(new tcp.TLSSocket(socket));
        if (Platform.OS === "ios") nativeModule.resume(socket._id);
      },
      close: () => socket.destroy(),
    };
  };
}
