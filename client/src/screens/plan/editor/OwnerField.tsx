import everyoneIcon from "@iconify-icons/mdi/account-group-outline";
import nobodyIcon from "@iconify-icons/mdi/account-question-outline";
import type { Member } from "@trailmuster/contract/members";
import type { TaskFields } from "@trailmuster/contract/tasks";
import type { ReactNode } from "react";
import { MemberField } from "@/components/forms/MemberField";
import { Icon } from "@/components/images/Icon";
import { getJoinedMembers, getMemberNames } from "@/core/members";

const NOBODY = {
  value: "nobody",
  label: "Nobody yet",
  leading: <Icon icon={nobodyIcon} size={32} />,
};
const EVERYONE = {
  value: "everyone",
  label: "Everyone",
  leading: <Icon icon={everyoneIcon} size={32} />,
};

type TaskOwner = Pick<TaskFields, "assigneeId" | "everyone">;

interface OwnerFieldProps extends TaskOwner {
  members: readonly Member[];
  onChange(owner: TaskOwner): void;
}

export function OwnerField({
  members,
  assigneeId,
  everyone,
  onChange,
}: OwnerFieldProps): ReactNode {
  const names = getMemberNames(members);
  return (
    <MemberField
      label="Who does it"
      members={getJoinedMembers(members)}
      names={names}
      otherChoices={[NOBODY, EVERYONE]}
      value={assigneeId ?? (everyone ? EVERYONE : NOBODY).value}
      onChange={value =>
        onChange({
          assigneeId: names.has(value) ? value : null,
          everyone: value === EVERYONE.value,
        })
      }
    />
  );
}
