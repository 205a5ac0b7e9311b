import type { Member } from "@trailmuster/contract/members";
import { setMemberId } from "@trailmuster/contract/planRecords";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { getJoinedMembers, getMemberNames } from "@/core/members";
import { ChipGroup, MemberChip } from "../MemberChip";

interface MembersFieldProps {
  label: string;
  /** All of the trip's members. Those who have joined can be chosen. */
  members: readonly Member[];
  value: string[];
  onChange(memberIds: string[]): void;
}

export function MembersField({ label, members, value, onChange }: MembersFieldProps): ReactNode {
  const names = getMemberNames(members);
  return (
    <View>
      <FieldLabel text={label} />
      <ChipGroup role="group" aria-label={label}>
        {getJoinedMembers(members).map(member => (
          <MemberChip
            key={member.id}
            role="checkbox"
            aria-checked={value.includes(member.id)}
            member={member}
            label={names.get(member.id) ?? member.displayName}
            onPress={() => onChange(setMemberId(value, member.id, !value.includes(member.id)))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
