import { parseSignInLink, type SignInLink } from "@trailmuster/contract/signInLinks";
import { useEffect, useState } from "react";
import {
  clearInitialURL,
  getInitialURL,
  setInitialPath,
  subscribeToURL,
} from "@/services/device/initialUrl";

/** Returns the sign-in link that opened the app. After `closeLink`, the app opens the link's path. */
export function useSignInLink(): { link: SignInLink | undefined; closeLink(): void } {
  const [link, setLink] = useState(() => parseSignInLink(getInitialURL() ?? ""));
  useEffect(() => subscribeToURL(url => setLink(parseSignInLink(url))), []);

  function closeLink(): void {
    if (link?.path) setInitialPath(link.path);
    else clearInitialURL();
    setLink(undefined);
  }

  return { link, closeLink };
}
