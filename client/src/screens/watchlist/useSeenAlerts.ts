import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Alert } from "@trailmuster/contract/alerts";
import { useProfile } from "@/hooks/useSession";
import { storedSeenAt } from "@/services/device/alertStorage";

/** `createdAt` of the newest alert seen: null if there is none, undefined while it loads. */
type SeenAt = string | null | undefined;

export function isUnseen(alert: Alert, seenAt: SeenAt): boolean {
  return seenAt === null || (seenAt !== undefined && alert.createdAt > seenAt);
}

export function useSeenAlerts(): { seenAt: SeenAt; markSeen(createdAt: string): void } {
  const { id: userId } = useProfile();
  const queryClient = useQueryClient();
  const queryKey = ["alerts", userId, "seenAt"];
  const { data: seenAt } = useQuery({ queryKey, queryFn: () => storedSeenAt.load(userId) });
  const { mutate: markSeen } = useMutation({
    mutationFn: (createdAt: string) => storedSeenAt.save(userId, createdAt),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { seenAt, markSeen };
}
