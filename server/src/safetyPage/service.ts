import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { findPlanRecords } from "../plan/repository";
import { requireLinkedTrip } from "../safety/links/service";
import { findSafety } from "../safety/repository";
import { loadPermitSources } from "../trips/permitSources";
import { buildPageContent, type PageContent } from "./content";

export async function loadPageContent(context: AppContext, token: string): Promise<PageContent> {
  const { db, clock } = context;
  const trip = await requireLinkedTrip(context, token);
  const sources = {
    ...(await loadPermitSources(db, trip)),
    planItems: await findPlanRecords(db, trip.id, "planItems"),
    vehicles: await findPlanRecords(db, trip.id, "vehicles"),
    safety: await findSafety(db, trip.id),
  };
  return buildPageContent(sources, toInstant(clock.now()));
}
