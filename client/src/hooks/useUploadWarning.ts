import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { useUnloadWarning } from "./useUnloadWarning";

/** Has the browser ask before it closes the page during an upload. */
export function useUploadWarning(): void {
  const { items } = useEngine().uploads;
  const isUploading = useMemo(() => atom(get => get(items).some(item => !item.failure)), [items]);
  useUnloadWarning(useAtomValue(isUploading));
}
