import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { getActionDefinition, isAddressedTo } from "@trailmuster/contract/activity";

async function addRecord(user, collectionPath: string, fields: object) {
  const id = randomUUID();
  const response = await user.post(collectionPath, { id, ...fields });
  assert.equal(response.status, 204, response.body?.message);
  return { id, path: `${collectionPath}/${id}` };
}

export const DINNER = { date: "2099-08-02", kind: "dinner", title: "Green curry" };
export const TASK = { title: "Buy fuel" };
export const CAR = { kind: "car", name: "Tacoma", seats: 3 };

export function addPlanItem(user, tripPath: string, fields: object = {}) {
  return addRecord(user, `${tripPath}/plan-items`, { ...DINNER, ...fields });
}

export function addTask(user, tripPath: string, fields: object = {}) {
  return addRecord(user, `${tripPath}/tasks`, { ...TASK, ...fields });
}

export function addVehicle(user, tripPath: string, fields: object = {}) {
  return addRecord(user, `${tripPath}/vehicles`, { ...CAR, driverId: user.id, ...fields });
}

/** `kind` is `planItem`, `task` or `vehicle`. The records are in the order of their creation. */
export async function fetchRecords(user, tripPath: string, kind: string) {
  const { events } = (await user.get(`${tripPath}/changes`)).body;
  return events
    .filter(({ type }) => type === `${kind}.changed`)
    .map(({ record }) => record)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** Returns the sentences of the activity that is addressed to `user`. */
export async function fetchAddressedActivity(user, tripPath: string) {
  const { members } = (await user.get(tripPath)).body;
  const getName = id => (id === user.id ? "you" : members.find(m => m.id === id)?.displayName);
  const nowMs = Date.parse("2099-06-01");
  return (await user.get(`${tripPath}/activity`)).body.items
    .filter(row => isAddressedTo(row, [user.id]))
    .map(({ action, actorId }) =>
      getActionDefinition(action).describe(action, { actorName: getName(actorId), getName, nowMs }),
    );
}
