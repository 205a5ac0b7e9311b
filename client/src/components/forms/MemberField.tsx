import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { type Choice, ChoiceDialog } from "../dialogs/ChoiceDialog";
import { Avatar } from "../images/Avatar";
import { PickerField, type PickerFieldProps } from "./PickerField";

interface MemberFieldProps extends Pick<PickerFieldProps, "label" | "error" | "containerStyle"> {
  /** The members who can be chosen, in display order. */
  members: readonly Member[];
  /** From `getMemberNames`. */
  names: ReadonlyMap<string, string>;
  /** Listed before the members. */
  otherChoices?: readonly Choice[];
  /** A member id, or the value of one of `otherChoices`. */
  value: string | undefined;
  onChange(value: string): void;
}

export function MemberField({
  members,
  names,
  otherChoices = [],
  value,
  onChange,
  ...props
}: MemberFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosenMember = members.find(({ id }) => id === value);
  const choices = [
    ...otherChoices,
    ...members.map(member => ({
      value: member.id,
      label: names.get(member.id) ?? member.displayName,
      leading: <Avatar person={member} />,
    })),
  ];
  return (
    <>
      <PickerField
        {...props}
        valueText={choices.find(choice => choice.value === value)?.label}
        leading={chosenMember && <Avatar person={chosenMember} size={24} />}
        numberOfLines={1}
        icon={chevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={props.label}
          options={choices}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
