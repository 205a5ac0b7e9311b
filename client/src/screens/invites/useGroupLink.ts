import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import type { GroupLink } from "@trailmuster/contract/groupLinks";
import type { Trip } from "@trailmuster/contract/trips";
import { useServices } from "@/contexts/ServicesContext";
import { useApi } from "@/hooks/useApi";
import { useCopyText } from "@/hooks/useCopyText";
import { useShareText } from "@/hooks/useShareText";
import { useSync } from "@/hooks/useSync";
import { useTripField } from "@/hooks/useTrips";
import { fetchGroupLink, turnOnGroupLink } from "@/services/api/groupLinks";

const COPY_CONFIRMATION = "Link copied. Paste it in your group chat.";

/** The data is null while the link is off. Events omit the link, so it is fetched after each change. */
export function useGroupLink(tripId: string): UseQueryResult<GroupLink | null> {
  const api = useApi();
  const activity = useTripField(tripId, "activity");
  const latestChange = activity
    ?.filter(({ action }) => action?.type === "groupLink.changed")
    .at(-1);
  return useQuery({
    queryKey: ["groupLink", tripId, latestChange?.id],
    queryFn: () => fetchGroupLink(api, tripId),
  });
}

interface GroupLinkSharing {
  formatUrl(link: GroupLink): string;
  shareLink(link: GroupLink): void;
  copyLink(link: GroupLink): void;
  /** Turns the link on, unless it is, and shares it. */
  turnOnRequest: UseMutationResult<GroupLink, Error, void>;
}

export function useGroupLinkSharing(trip: Trip): GroupLinkSharing {
  const api = useApi();
  const sync = useSync();
  const { publicUrl } = useServices();
  const shareText = useShareText();
  const copyText = useCopyText();
  const formatUrl = ({ token }: GroupLink): string => `${publicUrl}/g/${token}`;

  function shareLink(link: GroupLink): void {
    shareText(`Are you in for "${trip.name}"? Answer here:\n${formatUrl(link)}`, COPY_CONFIRMATION);
  }

  const turnOnRequest = useMutation({
    mutationFn: () => turnOnGroupLink(api, trip.id),
    onSuccess(link) {
      shareLink(link);
      return sync.refreshTrip(trip.id);
    },
  });
  return {
    formatUrl,
    shareLink,
    copyLink: link => copyText(formatUrl(link), COPY_CONFIRMATION),
    turnOnRequest,
  };
}
