// What a user can do on a screen. Each action reads only what the device displays.
import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { LOTTERY_ENTRY_STATUSES } from "@trailmuster/contract/lotteryEntries";
import { newTripSchema } from "@trailmuster/contract/trips";
import { TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import type { ApiClient } from "@/services/api/client";
import type { TripView } from "@/sync/views";

export const PERMIT_IDS = ["FAC-445860-445860", "FAC-250014-250014"];
/** No action deletes a cooler or edits its quantity, so splits must conserve the total. */
export const COOLERS = { name: "Cooler", quantity: 4 };

interface ActionInput {
  view: TripView;
  /** A random integer that selects among the action's options. */
  choice: number;
  /** Unique within the schedule. */
  text: string;
  now: string;
}

function pickItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}

function pickMemberId({ view, choice }: ActionInput) {
  return pickItem(
    view.members.filter(member => member.status === "joined"),
    choice,
  )?.userId;
}

function buildItem(fields: object) {
  return newGearItemSchema.parse({ id: randomUUID(), ...fields });
}

/** Returns an action on one of the displayed items that `isEligible` accepts. */
function defineItemAction(build, isEligible = _item => true) {
  return (input: ActionInput) => {
    const item = pickItem(input.view.gear.filter(isEligible), input.choice);
    return item && { itemId: item.id, ...build(item, input) };
  };
}

const isNotCooler = item => item.name !== COOLERS.name;

/** Each returns a change without its `tripId`, or undefined if the screen offers no such action. */
export const CHANGE_ACTIONS = {
  createTrip: ({ text }) => ({
    type: "trip.create",
    tripId: randomUUID(),
    fields: newTripSchema.parse({ ...TRIP_FIELDS, name: text }),
  }),
  editTrip: ({ text, choice }) => ({
    type: "trip.edit",
    patch: { [pickItem(["locationText", "notes"], choice)]: text },
  }),
  addItem: ({ text, choice }) => ({
    type: "gear.add",
    items: [
      buildItem({ name: text, quantity: 1 + (choice % 4), everyoneBrings: choice % 3 === 0 }),
    ],
  }),
  importItems: ({ text }) => ({
    type: "gear.add",
    items: [1, 2, 3].map(row => buildItem({ name: `${text}.${row}` })),
  }),
  editItem: defineItemAction((_item, { text, choice }) => ({
    type: "gear.edit",
    patch: { note: text, weightGrams: choice + 1 },
  })),
  tickItem: defineItemAction((item, { choice }) => ({
    type: "gear.edit",
    patch: { packed: choice % 3 > 0, expectedAssigneeId: item.assigneeId },
  })),
  claimItem: defineItemAction((_item, { now }) => ({
    type: "gear.claim",
    claim: { claimedAt: now },
  })),
  claimSome: defineItemAction(
    (item, { now }) => ({
      type: "gear.claim",
      claim: { claimedAt: now, split: { id: randomUUID(), quantity: item.quantity - 1 } },
    }),
    item => item.quantity > 1,
  ),
  assignItem: defineItemAction((_item, input) => ({
    type: "gear.claim",
    claim: { claimedAt: input.now, assigneeId: pickMemberId(input) },
  })),
  unclaimItem: defineItemAction(
    item => ({ type: "gear.unclaim", unclaim: { expectedAssigneeId: item.assigneeId } }),
    item => item.assigneeId !== null,
  ),
  deleteItem: defineItemAction(() => ({ type: "gear.delete" }), isNotCooler),
  sendMessage: ({ text, now }) => ({
    type: "message.send",
    messageId: randomUUID(),
    text,
    writtenAt: now,
  }),
  deleteMessage: ({ view }) =>
    view.messages.at(-1) && { type: "message.delete", messageId: view.messages.at(-1).id },
  linkPermit: ({ choice }) => ({
    type: "permit.link",
    permitId: pickItem(PERMIT_IDS, choice),
    permitName: "Permit",
  }),
  unlinkPermit: ({ choice }) => ({ type: "permit.unlink", permitId: pickItem(PERMIT_IDS, choice) }),
  saveEntry: ({ choice, text }) => ({
    type: "entry.save",
    permitId: PERMIT_IDS[0],
    fields: { status: pickItem(LOTTERY_ENTRY_STATUSES, choice), note: text, acceptBy: null },
  }),
  deleteEntry: () => ({ type: "entry.delete", permitId: PERMIT_IDS[0] }),
  changeWatch: ({ choice }) => ({
    type: pickItem(["watch.add", "watch.add", "watch.edit", "watch.remove"], choice),
    permitId: PERMIT_IDS[0],
    notify: false,
  }),
} satisfies Record<string, (input: ActionInput) => object | undefined>;

/** Online-only calls, which screens make directly. `invitee` is another user's API client. */
export const ROSTER_ACTIONS = {
  removeMember: (api, input) =>
    api.request({
      method: "DELETE",
      url: `/trips/${input.view.trip.id}/members/${pickMemberId(input)}`,
    }),
  handOver: (api, input) =>
    api.request({
      method: "PUT",
      url: `/trips/${input.view.trip.id}/organizer`,
      data: { userId: pickMemberId(input) },
    }),
  deleteTrip: (api, { view }) => api.request({ method: "DELETE", url: `/trips/${view.trip.id}` }),
  async inviteAndJoin(api, { view }, invitee) {
    const { code } = await api.request({
      method: "POST",
      url: `/trips/${view.trip.id}/invites`,
      data: {},
    });
    await invitee.request({ method: "POST", url: `/invites/${code}/accept` });
  },
} satisfies Record<
  string,
  (api: ApiClient, input: ActionInput, invitee: ApiClient) => Promise<void>
>;
