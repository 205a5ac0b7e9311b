import type { EntryStatus } from "@trailmuster/contract/entries";
import type { TintName } from "@/core/theme";

export const ENTRY_STATUS_DETAILS: Record<EntryStatus, { label: string; tint: TintName }> = {
  applied: { label: "Applied", tint: "blue" },
  won: { label: "Won", tint: "green" },
  lost: { label: "Lost", tint: "neutral" },
  accepted: { label: "Accepted", tint: "green" },
};
