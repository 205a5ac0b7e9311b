import { randomBytes } from "node:crypto";
import { formatSignInLink } from "@trailmuster/contract/signInLinks";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { toInstant } from "../database/columns";
import { toDisplayedEmail } from "../profiles/email";
import { deleteAddressCode } from "./codeRepository";
import { refundCodeLimits, UNUSED_CODES_PER_ADDRESS } from "./limits";
import {
  deleteLinksCreatedBefore,
  deleteUnredeemedLinks,
  findLink,
  insertLink,
  markLinkRedeemed,
} from "./linkRepository";
import type { Requester } from "./requester";

// Whenever someone else's requests have exhausted that limit, the inbox holds a link that works.
const LINK_VALIDITY_MS = UNUSED_CODES_PER_ADDRESS.windowMs;

// Covers the address, so that a link cannot display one account and open another.
function hashLinkToken(email: string, linkToken: string): string {
  return hashText(`${email} ${linkToken}`);
}

function getExpiryCutoff({ clock }: AppContext): string {
  return toInstant(clock.now() - LINK_VALIDITY_MS);
}

/** Returns the URL of a new link. Earlier links stay valid. */
export async function createLink(
  { db, clock, settings }: AppContext,
  email: string,
  path: string | undefined,
): Promise<string> {
  const linkToken = randomBytes(32).toString("hex");
  await insertLink(db, {
    tokenHash: hashLinkToken(email, linkToken),
    emailHash: hashText(email),
    createdAt: toInstant(clock.now()),
  });
  return formatSignInLink(settings.PUBLIC_URL, { email: toDisplayedEmail(email), linkToken, path });
}

/** Returns true to one requester only, and spends the address's code and other links. */
export async function redeemLink(
  context: AppContext,
  email: string,
  linkToken: string,
  { network, redeemerHash }: Requester,
): Promise<boolean> {
  const { db } = context;
  const link = await findLink(db, hashLinkToken(email, linkToken), getExpiryCutoff(context));
  if (!link || !(await markLinkRedeemed(db, link.tokenHash, redeemerHash))) return false;
  if (link.redeemerHash === null) {
    await deleteAddressCode(db, link.emailHash);
    await deleteUnredeemedLinks(db, link.emailHash);
    await refundCodeLimits(context, email, network);
  }
  return true;
}

export function deleteExpiredLinks(context: AppContext): Promise<void> {
  return deleteLinksCreatedBefore(context.db, getExpiryCutoff(context));
}
