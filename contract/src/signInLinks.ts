import { APP_LINK_PATH_PREFIXES } from "./http";

const SIGN_IN_LINK_PREFIX = "/app/sign-in#";
const APP_PATH = new RegExp(
  `(?:${APP_LINK_PATH_PREFIXES.join("|")})(?:/[\\w\\-./?=&%]{0,500})?(?=#|$)`,
);

/** What the link in a sign-in mail carries. */
export interface SignInLink {
  email: string;
  linkToken: string;
  /** The page to open afterwards, such as a pending invite. */
  path?: string;
}

/** Returns the path and query of `url`, of any scheme, if they name one of the app's pages. */
export function findAppPath(url: string): string | undefined {
  return url.includes(SIGN_IN_LINK_PREFIX) ? undefined : APP_PATH.exec(url)?.[0];
}

/** The values are in the fragment, which reaches no proxy's log and no Referer header. */
export function formatSignInLink(publicUrl: string, { path, ...credentials }: SignInLink): string {
  const fragment = new URLSearchParams({ ...(path && { path }), ...credentials });
  return `${publicUrl}${SIGN_IN_LINK_PREFIX}${fragment}`;
}

export function parseSignInLink(url: string): SignInLink | undefined {
  const fragment = new URLSearchParams(url.split(SIGN_IN_LINK_PREFIX)[1] ?? "");
  const email = fragment.get("email");
  const linkToken = fragment.get("linkToken");
  if (!email || !linkToken) return undefined;
  return { email, linkToken, path: findAppPath(fragment.get("path") ?? "") };
}
