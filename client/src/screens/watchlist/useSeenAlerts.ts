import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Alert } from "@trailmuster/contract/alerts";
import { useProfile } from "@/hooks/useSession";
import { useUserStorage } from "@/hooks/useSync";
import { storedSeenAt } from "@/sync/alerts/alertStorage";

/** `createdAt` of the newest alert seen: null if there is none, undefined while it loads. */
type SeenAt = string | null | undefined;

export function isUnseen(alert: Alert, seenAt: SeenAt): boolean {
  return seenAt === null || (seenAt !== undefined && alert.createdAt > seenAt);
}

export function useSeenAlerts(): { seenAt: SeenAt; markSeen(createdAt: string): void } {
  const { id: userId } = useProfile();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const queryKey = ["alerts", userId, "seenAt"];
  const { data: seenAt } = useQuery({ queryKey, queryFn: () => storedSeenAt.load(storage) });
  const { mutate: markSeen } = useMutation({
    mutationFn: (createdAt: string) => storedSeenAt.save(storage, createdAt),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { seenAt, markSeen };
}
