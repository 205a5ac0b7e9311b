import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import type { Member } from "@trailmuster/contract/members";
import type { PlanItemFields } from "@trailmuster/contract/planItems";
import type { Trip } from "@trailmuster/contract/trips";
import type { NewVehicle } from "@trailmuster/contract/vehicles";
import type { DemoCrew, DemoName } from "./demoUsers";

/** Day 1 is the trip's first, so 0 is the day before it. */
export interface DemoPlan {
  foodNeeds: [name: DemoName, foodNeeds: string][];
  items: (Partial<PlanItemFields> & { day: number; cooks?: DemoName[] })[];
  tasks: {
    title: string;
    owner?: DemoName;
    everyone?: boolean;
    dueDay?: number;
    doneBy?: DemoName[];
  }[];
  vehicles: (Partial<NewVehicle> & { driver: DemoName; riders: DemoName[] })[];
}

export const MAIN_TRIP_PLAN: DemoPlan = {
  foodNeeds: [
    ["Priya", "vegetarian"],
    ["Theo", "no peanuts"],
  ],
  items: [
    { day: 0, kind: "other", title: "Split the food at the cabin", time: "19:00" },
    { day: 1, kind: "other", title: "Shuttle to Stuart Lake Trailhead", time: "06:00" },
    { day: 1, kind: "dinner", title: "Coconut curry noodles", cooks: ["Jonas"] },
    { day: 1, kind: "camp", title: "Colchuck Lake", note: "South end, below the pass" },
    { day: 2, kind: "breakfast", title: "Oats and coffee", time: "05:30", cooks: ["Maya"] },
    { day: 2, kind: "other", title: "Climb Aasgard Pass", time: "06:30" },
    { day: 2, kind: "dinner", title: "Couscous and lentils", cooks: ["Priya", "Theo"] },
    { day: 2, kind: "camp", title: "Perfection Lake" },
    { day: 3, kind: "dinner", title: "Dinner" },
    { day: 3, kind: "camp", title: "Leprechaun Lake" },
    { day: 4, kind: "dinner", title: "Rice and beans", cooks: ["Maya"] },
    { day: 4, kind: "camp", title: "Upper Snow Lake" },
  ],
  tasks: [
    { title: "Book the shuttle", owner: "Maya", doneBy: ["Maya"] },
    { title: "Buy the trailhead parking pass", dueDay: -7 },
    { title: "Print the permit", owner: "Maya", dueDay: -2 },
    { title: "Download offline maps", everyone: true, dueDay: -1, doneBy: ["Jonas"] },
  ],
  vehicles: [
    {
      kind: "car",
      name: "Maya's green Outback",
      seats: 4,
      plate: "WA CBX4821",
      note: "Leaves Ballard at 2:00 PM, the day before",
      driver: "Maya",
      riders: ["Jonas", "Priya"],
    },
  ],
};

/** Maya, and everyone whom `plan` names, must have joined the trip. */
export async function addDemoPlan(crew: DemoCrew, tripPath: string, plan: DemoPlan): Promise<void> {
  const { data: trip } = await crew.Maya.get<Trip & { members: Member[] }>(tripPath);
  const getDate = (day: number): string => addCalendarDays(trip.startDate, day - 1);
  const getMemberId = (name?: DemoName): string | undefined =>
    trip.members.find(member => member.displayName === name)?.id;

  /** Returns the record's API path. */
  async function addRecord(author: DemoName, collection: string, fields: object): Promise<string> {
    const id = randomUUID();
    await crew[author].post(`${tripPath}/${collection}`, { ...fields, id });
    return `${tripPath}/${collection}/${id}`;
  }

  for (const [name, foodNeeds] of plan.foodNeeds) {
    await crew[name].patch(`${tripPath}/members/${getMemberId(name)}`, { foodNeeds });
  }
  for (const { day, cooks = [], ...fields } of plan.items) {
    const path = await addRecord("Maya", "plan-items", { ...fields, date: getDate(day) });
    for (const name of cooks) await crew[name].put(`${path}/members/${getMemberId(name)}`, {});
  }
  for (const { owner, dueDay, doneBy = [], ...fields } of plan.tasks) {
    const dueDate = dueDay === undefined ? null : getDate(dueDay);
    const path = await addRecord("Maya", "tasks", {
      ...fields,
      dueDate,
      assigneeId: getMemberId(owner),
    });
    for (const name of doneBy) await crew[name].patch(path, { done: true });
  }
  for (const { driver, riders, ...fields } of plan.vehicles) {
    const path = await addRecord(driver, "vehicles", { ...fields, driverId: getMemberId(driver) });
    for (const name of riders) await crew[name].put(`${path}/riders/${getMemberId(name)}`, {});
  }
}
