import type { Socket } from "@/core/device";

/** React Native's constructor takes a third parameter that the DOM types lack. */
type NativeSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): Socket {
  const NativeSocket: NativeSocketConstructor = WebSocket;
  const socket = new NativeSocket(url, undefined, {
    headers: { authorization: `Bearer ${token}` },
  });
  return {
    addEventListener: socket.addEventListener.bind(socket),
    send: text => socket.send(text),
    close() {
      // Android ignores `close` while the socket connects, and then opens it.
      socket.addEventListener("open", () => socket.close());
      socket.close();
    },
  };
}
