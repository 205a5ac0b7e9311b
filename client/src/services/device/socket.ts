import type { Socket } from "@/core/device";

/** React Native's constructor takes a third parameter that the DOM types lack. */
type NativeSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => Socket;

export function openSocket(url: string, token: string): Socket {
  const NativeSocket: NativeSocketConstructor = WebSocket;
  return new NativeSocket(url, undefined, { headers: { authorization: `Bearer ${token}` } });
}
