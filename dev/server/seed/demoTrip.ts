import { addCosts, type DemoCosts } from "./demoCosts";
import { addPermitFile, addSafety, type DemoSafety } from "./demoFiles";
import { addGear, type DemoGear } from "./demoGear";
import { addDateOption, addPermit, type DemoDateOption, type DemoPermit } from "./demoLottery";
import { addPlan, type DemoPlan } from "./demoPlan";
import type { DemoCrew, DemoName } from "./demoUsers";
import { createTrip, type DemoTripOutline } from "./seededTrip";

export interface DemoTrip {
  outline: DemoTripOutline;
  guests?: [host: DemoName, displayName: string][];
  inviteLabels?: string[];
  dateOptions?: DemoDateOption[];
  permits?: DemoPermit[];
  gear?: DemoGear;
  plan?: DemoPlan;
  costs?: DemoCosts;
  permitFileLines?: string[];
  safety?: DemoSafety;
  messages?: [minutesAgo: number, sender: DemoName, text: string][];
}

/** Adds all of `demoTrip` but its messages, and returns the trip's API path. */
export async function addDemoTrip(crew: DemoCrew, demoTrip: DemoTrip): Promise<string> {
  const { guests = [], inviteLabels = [], dateOptions = [], permits = [] } = demoTrip;
  const { gear, plan, costs, permitFileLines, safety } = demoTrip;
  const trip = await createTrip(crew, demoTrip.outline);
  for (const [host, displayName] of guests) await trip.addRecord(host, "guests", { displayName });
  for (const label of inviteLabels)
    await crew[trip.organizer].post(`${trip.path}/invites`, { label });
  for (const option of dateOptions) await addDateOption(trip, option);
  for (const permit of permits) await addPermit(trip, permit);
  if (gear) await addGear(trip, gear);
  if (plan) await addPlan(trip, plan);
  if (costs) await addCosts(trip, costs);
  if (permitFileLines) await addPermitFile(trip, permitFileLines);
  if (safety) await addSafety(trip, safety);
  return trip.path;
}
