import { useMutation } from "@tanstack/react-query";
import type { Trip } from "@trailmuster/contract/trips";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useShareFile } from "@/hooks/useShareFile";
import { useSyncStatus } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { fetchTripCalendar } from "@/services/api/calendar";

/** Returns a function that downloads the trip's `.ics` file. */
export function useAddToCalendar(trip: Trip): () => void {
  const api = useApi();
  const { isOnline } = useSyncStatus();
  const showToast = useToast();
  const shareFile = useShareFile();
  const download = useMutation({
    mutationFn: () => fetchTripCalendar(api, trip.id),
    onSuccess: text => shareFile({ name: `${trip.name}.ics`, mimeType: "text/calendar", text }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  return () => {
    // The request is still made, because `isOnline` is also false while the server is only slow.
    if (!isOnline) showToast({ message: "This needs a connection. Trying to connect…" });
    if (!download.isPending) download.mutate();
  };
}
