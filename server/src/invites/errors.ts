import { ApiError } from "@trailmuster/contract/errors";

const ENDED_INVITE_MESSAGES = {
  used: "This invite has already been used",
  expired: "This invite has expired",
  revoked: "This invite has been revoked",
} as const;

export function createEndedInviteError(status: keyof typeof ENDED_INVITE_MESSAGES): ApiError {
  return new ApiError(410, `invite_${status}`, ENDED_INVITE_MESSAGES[status]);
}
