import type { Socket } from "@/core/device";

/** React Native's constructor takes a third parameter that the DOM types lack. */
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => Socket = WebSocket;

export function openSocket(url: string, token: string): Socket {
  return new NativeWebSocket(url, undefined, { headers: { authorization: `Bearer ${token}` } });
}
