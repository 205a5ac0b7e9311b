import { randomInt } from "node:crypto";
import { INVITE_CODE_LENGTH } from "@trailmuster/contract/invites";

// Omits 0, O, 1, I and L, which are easy to confuse.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_FORMAT = new RegExp(`^[${ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join("");
}

export function isWellFormedInviteCode(code: string): boolean {
  return CODE_FORMAT.test(code);
}
