import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { ChoiceDialog } from "../dialogs/ChoiceDialog";
import { Avatar } from "../images/Avatar";
import { PickerField, type PickerFieldProps } from "./PickerField";

interface MemberFieldProps extends Pick<PickerFieldProps, "label" | "error" | "containerStyle"> {
  /** The members who can be chosen, in display order. */
  members: readonly Member[];
  /** From `getMemberNames`. */
  names: ReadonlyMap<string, string>;
  value: string | undefined;
  onChange(memberId: string): void;
}

export function MemberField({
  members,
  names,
  value,
  onChange,
  ...props
}: MemberFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosenMember = members.find(({ id }) => id === value);
  const getName = ({ id, displayName }: Member): string => names.get(id) ?? displayName;
  return (
    <>
      <PickerField
        {...props}
        valueText={chosenMember && getName(chosenMember)}
        leading={chosenMember && <Avatar person={chosenMember} size={24} />}
        numberOfLines={1}
        icon={chevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={props.label}
          options={members.map(member => ({
            value: member.id,
            label: getName(member),
            leading: <Avatar person={member} />,
          }))}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
