import NetInfo from "@react-native-community/netinfo";
import { API_MARKER_HEADER } from "@trailmuster/contract/http";
import type { Unsubscribe } from "@/core/device";

/** Reports whether the device has a network, on each change. It does not prove a route to the API. */
export function subscribeToNetwork(
  apiUrl: string,
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async response => response.headers.has(API_MARKER_HEADER),
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
