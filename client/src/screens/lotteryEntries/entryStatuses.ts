import type { LotteryEntryStatus } from "@trailmuster/contract/lotteryEntries";
import type { TintName } from "@/core/theme";

export const ENTRY_STATUS_DETAILS: Record<LotteryEntryStatus, { label: string; tint: TintName }> = {
  applied: { label: "Applied", tint: "blue" },
  won: { label: "Won", tint: "green" },
  lost: { label: "Lost", tint: "neutral" },
  accepted: { label: "Accepted", tint: "green" },
};
