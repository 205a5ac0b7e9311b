import { BEARER_SUBPROTOCOL } from "@trailmuster/contract/socket";
import type { Socket } from "@/core/device";

export function openSocket(url: string, token: string): Socket {
  return new WebSocket(url, [BEARER_SUBPROTOCOL, token]);
}
