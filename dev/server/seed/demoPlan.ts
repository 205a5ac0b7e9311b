import type { PlanItemFields } from "@trailmuster/contract/planItems";
import type { NewVehicle } from "@trailmuster/contract/vehicles";
import type { DemoName } from "./demoUsers";
import type { SeededTrip } from "./seededTrip";

export interface DemoPlan {
  foodNeeds?: [name: DemoName, foodNeeds: string][];
  items: (Partial<PlanItemFields> & { day: number; cooks?: DemoName[] })[];
  tasks?: {
    title: string;
    owner?: DemoName;
    everyone?: boolean;
    dueDay?: number;
    doneBy?: DemoName[];
  }[];
  vehicles?: (Partial<NewVehicle> & { driver: DemoName; riders: DemoName[] })[];
}

export async function addPlan(
  { crew, organizer, path, getDate, getMemberId, addRecord }: SeededTrip,
  { foodNeeds: foodNeedsEntries = [], items, tasks = [], vehicles = [] }: DemoPlan,
): Promise<void> {
  for (const [name, foodNeeds] of foodNeedsEntries) {
    await crew[name].patch(`${path}/members/${getMemberId(name)}`, { foodNeeds });
  }
  for (const { day, cooks = [], ...fields } of items) {
    const itemPath = await addRecord(organizer, "plan-items", { ...fields, date: getDate(day) });
    for (const name of cooks) await crew[name].put(`${itemPath}/members/${getMemberId(name)}`, {});
  }
  for (const { owner, dueDay, doneBy = [], ...fields } of tasks) {
    const taskPath = await addRecord(organizer, "tasks", {
      ...fields,
      dueDate: dueDay === undefined ? null : getDate(dueDay),
      assigneeId: getMemberId(owner),
    });
    for (const name of doneBy) await crew[name].patch(taskPath, { done: true });
  }
  for (const { driver, riders, ...fields } of vehicles) {
    const driverId = getMemberId(driver);
    const vehiclePath = await addRecord(driver, "vehicles", { ...fields, driverId });
    for (const name of riders)
      await crew[name].put(`${vehiclePath}/riders/${getMemberId(name)}`, {});
  }
}
