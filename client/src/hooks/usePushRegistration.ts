import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import type { PushGateway } from "@/core/services";
import { fetchProfile } from "@/services/api/account";
import { savePushToken } from "@/services/api/alerts";
import type { ApiClient } from "@/services/api/client";
import { storedPushToken } from "@/sync/alerts/alertStorage";
import type { UserStorage } from "@/sync/storage/userStorage";
import { useApi } from "./useApi";
import { useNotificationPermission } from "./useNotificationPermission";
import { useProfile } from "./useSession";
import { useSyncStatus, useUserStorage } from "./useSync";

type PushRegistration = "pending" | "registered" | "unregistered";

/** Keeps a registration that another of the user's devices made. */
async function unregisterDevice(api: ApiClient, storage: UserStorage): Promise<void> {
  const ownToken = await storedPushToken.load(storage);
  if (ownToken === null) return;
  const { pushInstallationId } = await fetchProfile(api);
  if (pushInstallationId === ownToken) await savePushToken(api, null);
}

async function registerDevice(
  api: ApiClient,
  gateway: PushGateway,
  storage: UserStorage,
): Promise<PushRegistration> {
  const token = await gateway.register();
  if (token === null) {
    await unregisterDevice(api, storage);
    return "unregistered";
  }
  await storedPushToken.save(storage, token);
  await savePushToken(api, token);
  return "registered";
}

/** Registers the device with the push gateway, if the entry point handed one in. */
export function usePushRegistration(): PushRegistration {
  const api = useApi();
  const profile = useProfile();
  const { pushGateway } = useServices();
  const storage = useUserStorage();
  const { isOnline } = useSyncStatus();
  const { status: permission } = useNotificationPermission();
  const registration = useQuery({
    // A gateway has no token until notifications are allowed.
    queryKey: ["pushRegistration", profile.id, permission],
    queryFn: pushGateway ? () => registerDevice(api, pushGateway, storage) : skipToken,
    enabled: isOnline && permission !== "loading",
    // Sign-out clears the server's registration, so a result must not outlive its session.
    gcTime: 0,
  });
  if (!pushGateway) return "unregistered";
  // After a failed attempt the server may or may not hold a token, so the outcome stays pending.
  return registration.data ?? "pending";
}
