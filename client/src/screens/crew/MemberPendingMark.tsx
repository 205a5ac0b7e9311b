import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { PendingMark } from "@/components/feedback/PendingMark";
import { useTripField } from "@/hooks/useTrips";

/** Subscribes by itself, so that another record's pending change does not render the crew again. */
export function MemberPendingMark({ member }: { member: Member }): ReactNode {
  return useTripField(member.tripId, "pendingIds")?.has(member.id) ? <PendingMark /> : null;
}
