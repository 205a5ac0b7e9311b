import { formatDay } from "@trailmuster/contract/dates";
import type { Invite } from "@trailmuster/contract/invites";

export function buildInviteText(
  { code, expiresAt }: Pick<Invite, "code" | "expiresAt">,
  { tripName, publicUrl, nowMs }: { tripName: string; publicUrl: string; nowMs: number },
): string {
  return [
    `Join our trip "${tripName}" on Trailmuster:`,
    `${publicUrl}/join/${code}`,
    "",
    `Or enter the code ${code} in the app. It works once and expires ${formatDay(expiresAt, nowMs)}.`,
  ].join("\n");
}
