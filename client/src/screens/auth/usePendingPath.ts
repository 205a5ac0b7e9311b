import { findAppPath } from "@trailmuster/contract/signInLinks";
import { useEffect, useState } from "react";
import { setInitialPath, subscribeToURL } from "@/services/device/initialUrl";
import { getPendingPath } from "./useSignInStep";

/** The page that opens after sign-in, or "", and a function that replaces it. */
export function usePendingPath(): [string, (path: string) => void] {
  const [path, setPath] = useState(getPendingPath);
  useEffect(() => subscribeToURL(url => setPath(findAppPath(url))), []);

  function replacePath(nextPath: string): void {
    setInitialPath(nextPath);
    setPath(nextPath);
  }

  return [path ?? "", replacePath];
}
