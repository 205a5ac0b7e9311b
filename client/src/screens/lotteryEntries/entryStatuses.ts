import type { HoldState } from "@trailmuster/contract/heldPermits";
import type { LotteryEntryStatus } from "@trailmuster/contract/lotteryEntries";
import type { TintName } from "@/core/theme";

export const ENTRY_STATUS_DETAILS: Record<LotteryEntryStatus, { label: string; tint: TintName }> = {
  applied: { label: "Applied", tint: "blue" },
  won: { label: "Won", tint: "green" },
  lost: { label: "Lost", tint: "neutral" },
  accepted: { label: "Accepted", tint: "green" },
};

export const HOLD_STATE_DETAILS: Record<HoldState, { label: string; tint: TintName }> = {
  won: ENTRY_STATUS_DETAILS.won,
  accepted: ENTRY_STATUS_DETAILS.accepted,
  unconfirmed: { label: "Not confirmed", tint: "amber" },
  holderLeft: { label: "Holder left", tint: "amber" },
  past: { label: "Past win", tint: "neutral" },
};
