import everyoneIcon from "@iconify-icons/mdi/account-group-outline";
import nobodyIcon from "@iconify-icons/mdi/account-question-outline";
import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import type { Member } from "@trailmuster/contract/members";
import type { TaskFields } from "@trailmuster/contract/tasks";
import { type ReactNode, useState } from "react";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { PickerField } from "@/components/forms/PickerField";
import { Avatar } from "@/components/images/Avatar";
import { Icon } from "@/components/images/Icon";
import { getJoinedMembers, getMemberNames } from "@/core/members";

const LABEL = "Who does it";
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
  const [isOpen, setIsOpen] = useState(false);
  const names = getMemberNames(members);
  const groupOption = everyone ? EVERYONE : NOBODY;
  const memberOptions = getJoinedMembers(members).map(member => ({
    value: member.id,
    label: names.get(member.id) ?? member.displayName,
    leading: <Avatar person={member} />,
  }));
  return (
    <>
      <PickerField
        label={LABEL}
        valueText={(assigneeId && names.get(assigneeId)) || groupOption.label}
        icon={chevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={LABEL}
          options={[NOBODY, EVERYONE, ...memberOptions]}
          value={assigneeId ?? groupOption.value}
          onSelect={value =>
            onChange({
              assigneeId: names.has(value) ? value : null,
              everyone: value === EVERYONE.value,
            })
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
