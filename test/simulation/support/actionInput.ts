import type { TripView } from "@/sync/views";

/** An action reads only what the device displays. */
export interface ActionInput {
  view: TripView;
  /** A random integer that selects among the action's options. */
  choice: number;
  /** Unique within the schedule. */
  text: string;
  now: string;
}

export function pickItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}

export function pickMemberId({ view, choice }: ActionInput) {
  return pickItem(
    view.members.filter(member => member.status === "joined"),
    choice,
  )?.id;
}

/** Returns an action on one of the displayed records of `collection`. */
export function defineRecordAction(type, collection, buildFields) {
  return {
    type,
    hasUndo: type.endsWith(".delete"),
    build(input) {
      const record = pickItem(input.view[collection], input.choice);
      return record && buildFields(record, input);
    },
  };
}
