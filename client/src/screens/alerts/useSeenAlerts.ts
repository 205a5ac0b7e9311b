import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Inbox } from "@trailmuster/contract/inbox";
import { getLaterInstant } from "@/core/inboxEntries";
import { useProfile } from "@/hooks/useSession";
import { useUserStorage } from "@/hooks/useSync";
import { storedSeenAt } from "@/sync/alerts/alertStorage";

interface SeenAlerts {
  /** `createdAt` of the newest entry seen: null if there is none, undefined while it loads. */
  seenAt: string | null | undefined;
  markSeen(createdAt: string): void;
}

export function useSeenAlerts(inbox: Inbox | undefined): SeenAlerts {
  const { id: userId } = useProfile();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { data: deviceSeenAt } = useQuery({
    queryKey: ["alerts", userId, "seenAt"],
    queryFn: () => storedSeenAt.load(storage),
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: (createdAt: string) => storedSeenAt.save(storage, createdAt),
    // Refetching the inbox also sends the mark to the server.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["alerts", userId] }),
  });
  const isLoaded = inbox !== undefined && deviceSeenAt !== undefined;
  return { seenAt: isLoaded ? getLaterInstant(deviceSeenAt, inbox.seenAt) : undefined, markSeen };
}
