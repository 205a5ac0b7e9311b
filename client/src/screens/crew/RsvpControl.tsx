import type { Member, Rsvp } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useSync } from "@/hooks/useSync";

const RSVP_OPTIONS = [
  { value: "going", label: "Going" },
  { value: "maybe", label: "Maybe" },
] as const;

export function RsvpControl({ member }: { member: Member }): ReactNode {
  const { submit } = useSync();
  const { id: memberId, tripId, displayName } = member;

  function changeRsvp(rsvp: Rsvp): void {
    if (rsvp !== member.rsvp) submit({ type: "member.edit", tripId, memberId, patch: { rsvp } });
  }

  return (
    <SegmentedControl
      label={`Answer for ${displayName}`}
      options={RSVP_OPTIONS}
      value={member.rsvp}
      onChange={changeRsvp}
    />
  );
}
