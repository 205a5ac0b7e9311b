import { ApiError } from "@trailmuster/contract/errors";
import { useRef, useState } from "react";
import { useSync } from "@/hooks/useSync";
import type { Change } from "@/sync/changes";

interface CostSave {
  isSaved: boolean;
  /** Why the contract's rules refused the last attempt. */
  refusal: ApiError | undefined;
  clearRefusal(): void;
  /** `buildChange` throws an ApiError to keep the form open, and returns null if nothing changed. */
  saveChange(buildChange: () => Change | null): Promise<void>;
}

export function useCostSave(): CostSave {
  const { submit } = useSync();
  const [isSaved, setIsSaved] = useState(false);
  const [refusal, setRefusal] = useState<ApiError>();
  const isSavingRef = useRef(false);

  async function saveChange(buildChange: () => Change | null): Promise<void> {
    if (isSavingRef.current || isSaved) return;
    isSavingRef.current = true;
    setRefusal(undefined);
    try {
      const change = buildChange();
      setIsSaved(change === null || (await submit(change)) !== null);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setRefusal(error);
    } finally {
      isSavingRef.current = false;
    }
  }

  return { isSaved, refusal, clearRefusal: () => setRefusal(undefined), saveChange };
}
