import { useLinkTo } from "@react-navigation/native";
import { INBOX_PATH } from "@trailmuster/contract/inbox";
import { useCallback } from "react";

/** Returns a function that opens the screen at a path from the server. */
export function useOpenPath(): (path: string) => void {
  const linkTo = useLinkTo();
  return useCallback(
    path => {
      try {
        linkTo(path);
      } catch {
        // The screen belongs to a later release.
        linkTo(INBOX_PATH);
      }
    },
    [linkTo],
  );
}
