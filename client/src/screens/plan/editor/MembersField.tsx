import type { Member } from "@trailmuster/contract/members";
import { setMemberId } from "@trailmuster/contract/planRecords";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/text/Text";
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
      <Text variant="small" weight="medium" color="quiet" aria-hidden>
        {label}
      </Text>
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
