import { type Rsvp, rsvpSchema } from "@trailmuster/contract/members";

const LINK_PATH = /\/(?:g|app\/link)\/([0-9a-z]+)(?:\S*?[?&]rsvp=(\w+))?/i;

/** Finds a group link in `text`: a path, an address or a pasted message. The server checks the token. */
export function findGroupLink(text: string): { token: string; rsvp: Rsvp | undefined } | undefined {
  const [, token, answer] = LINK_PATH.exec(text) ?? [];
  return token === undefined ? undefined : { token, rsvp: rsvpSchema.safeParse(answer).data };
}
