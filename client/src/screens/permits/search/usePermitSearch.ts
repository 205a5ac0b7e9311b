import type { Permit, PermitSearchQuery } from "@trailmuster/contract/permits";
import { useEffect, useMemo, useState } from "react";
import { useApi } from "@/hooks/useApi";
import { useNow } from "@/hooks/useNow";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useSync } from "@/hooks/useSync";
import { searchPermits } from "@/services/api/permits";
import { type PermitRequest, usePermitRequest } from "../usePermitRequest";
import { searchSavedPermits } from "./searchSavedPermits";

const DEBOUNCE_MS = 300;

/** Returns matches among the saved permits at once, and the server's results when they arrive. */
export function usePermitSearch({ q, state }: PermitSearchQuery): {
  permits: Permit[];
  request: PermitRequest;
} {
  const api = useApi();
  const { saveSearchResults } = useSync();
  const savedPermits = useSavedPermits();
  const nowMs = useNow();
  const [debouncedText, setDebouncedText] = useState(q);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(q), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  const request = usePermitRequest({
    queryKey: ["permitSearch", q, state],
    enabled: q === debouncedText,
    fetchData: options => searchPermits(api, { q, state }, options),
    saveData: result => saveSearchResults(result.items),
  });
  const serverPermits = request.state === "offline" ? undefined : request.data?.items;
  const permits = useMemo(
    () => serverPermits ?? searchSavedPermits(savedPermits, { q, state }, nowMs),
    [serverPermits, savedPermits, q, state, nowMs],
  );
  return { permits, request };
}
