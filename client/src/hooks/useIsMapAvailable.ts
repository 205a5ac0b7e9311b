import { getMapsApiKey } from "@/services/device/maps";
import { useSyncStatus } from "./useSync";

/** A map without a key crashes an Android build, and one without a connection has no tiles. */
export function useIsMapAvailable(): boolean {
  const { isOnline } = useSyncStatus();
  return isOnline && getMapsApiKey() !== "";
}
