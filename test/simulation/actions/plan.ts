import { randomUUID } from "node:crypto";
import { PLAN_ITEM_KINDS } from "@trailmuster/contract/planItems";
import { listOccupantIds, VEHICLE_KINDS } from "@trailmuster/contract/vehicles";
import { expect } from "vitest";
import { defineRecordAction, pickItem, pickMemberId } from "../support/actionInput";

const pickDate = ({ choice }) => `2099-08-0${(choice % 5) + 1}`;

const planItemActions = [
  {
    type: "planItem.add",
    build: input => ({
      item: {
        id: randomUUID(),
        date: pickDate(input),
        kind: pickItem(PLAN_ITEM_KINDS, input.choice),
        title: input.text,
        planOffsetDays: input.view.trip.planOffsetDays,
      },
    }),
  },
  defineRecordAction("planItem.edit", "planItems", ({ id, note }, input) => ({
    itemId: id,
    patch: pickItem(
      [
        { note: input.text, seen: { note } },
        { date: pickDate(input), time: "10:30", planOffsetDays: input.view.trip.planOffsetDays },
      ],
      input.choice,
    ),
  })),
  defineRecordAction("planItem.assign", "planItems", ({ id, memberIds }, input) => {
    const memberId = pickMemberId(input);
    return { itemId: id, memberId, isAssigned: !memberIds.includes(memberId) };
  }),
  defineRecordAction("planItem.delete", "planItems", ({ id }) => ({ itemId: id })),
  {
    type: "trip.edit",
    build: ({ choice }) => ({ patch: { startDate: `2099-07-2${choice % 10}`, movePlan: true } }),
  },
];

const taskActions = [
  {
    type: "task.add",
    build: input => ({
      task: {
        id: randomUUID(),
        title: input.text,
        ...pickItem(
          [
            { assigneeId: pickMemberId(input) },
            { everyone: true },
            { title: "Book the shuttle", skipIfListed: true },
          ],
          input.choice,
        ),
      },
    }),
  },
  defineRecordAction("task.edit", "tasks", ({ id, done }, input) => ({
    taskId: id,
    patch: pickItem(
      [
        { done: !done },
        { everyone: true },
        { assigneeId: pickMemberId(input) },
        { dueDate: pickDate(input) },
      ],
      input.choice,
    ),
  })),
  defineRecordAction("task.delete", "tasks", ({ id }) => ({ taskId: id })),
];

const seatAction = defineRecordAction("vehicle.seat", "vehicles", ({ id, riderIds }, input) => {
  const memberId = pickMemberId(input);
  return { vehicleId: id, memberId, isSeated: !riderIds.includes(memberId) };
});

const vehicleActions = [
  {
    type: "vehicle.add",
    // With two seats, every free seat is the last one.
    build: input => ({
      vehicle: {
        id: randomUUID(),
        kind: pickItem(["car", "car", "boat"], input.choice),
        name: input.text,
        seats: 2,
        driverId: pickMemberId(input),
      },
    }),
  },
  defineRecordAction("vehicle.edit", "vehicles", ({ id }, input) => ({
    vehicleId: id,
    patch: pickItem([{ seats: 1 }, { seats: 3 }, { driverId: pickMemberId(input) }], input.choice),
  })),
  seatAction,
  seatAction,
  defineRecordAction("vehicle.delete", "vehicles", ({ id }) => ({ vehicleId: id })),
];

export const changeActions = [...planItemActions, ...taskActions, ...vehicleActions];

export function assertTripInvariants({ planItems, tasks, vehicles, members }) {
  const joinedIds = members.filter(({ status }) => status === "joined").map(({ id }) => id);
  const namedIds = [
    ...planItems.flatMap(item => item.memberIds),
    ...tasks.flatMap(task => task.assigneeId ?? task.doneBy),
    ...vehicles.flatMap(listOccupantIds),
  ];
  expect(joinedIds).toEqual(expect.arrayContaining(namedIds));
  expect(tasks.filter(task => task.title === "Book the shuttle").length).toBeLessThan(2);
  for (const vehicle of vehicles) {
    expect(listOccupantIds(vehicle).length).toBeLessThanOrEqual(vehicle.seats);
  }
  for (const kind of VEHICLE_KINDS) {
    const seatedIds = vehicles.filter(vehicle => vehicle.kind === kind).flatMap(listOccupantIds);
    expect(seatedIds).toEqual([...new Set(seatedIds)]);
  }
}
