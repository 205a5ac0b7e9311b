import type { HeldPermitSources } from "@trailmuster/contract/heldPermits";
import type { Permit } from "@trailmuster/contract/permits";
import type { Trip } from "@trailmuster/contract/trips";
import type { Executor } from "../database/connection";
import { findAllMembers } from "../members/repository";
import { findPermits } from "../permits/repository";
import type { TripRow } from "../tripCore/models";
import { toLotteryEntry } from "../tripPermits/entries/models";
import { findEntries } from "../tripPermits/entries/repository";
import { findPermitLinks } from "../tripPermits/repository";
import { toTrip } from "./models";

export interface PermitSources extends HeldPermitSources {
  trip: Trip;
  permits: (Permit & { permitId: string; permitName: string })[];
}

/** Reads what decides which permits the crew of `row` holds. It checks no access. */
export async function loadPermitSources(executor: Executor, row: TripRow): Promise<PermitSources> {
  const trip = toTrip(row);
  const members = await findAllMembers(executor, row.id);
  const permitIds = (await findPermitLinks(executor, row.id)).map(link => link.permitId);
  if (permitIds.length === 0) return { trip, members, permits: [], entries: [] };
  const permits = await findPermits(executor, permitIds);
  return {
    trip,
    members,
    permits: permits.map(permit => ({ ...permit, permitId: permit.id, permitName: permit.name })),
    entries: (await findEntries(executor, row.id)).map(toLotteryEntry),
  };
}
