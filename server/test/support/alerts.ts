import { DAY_MS } from "@trailmuster/contract/durations";
import { postOrFail } from "./crew";
import type { TestServer, TestUser } from "./testServer";

const WHITNEY_FACILITY_ID = "445860";
export const WHITNEY_ID = "FAC-445860-445860";

/** Offsets from the server's current time. */
interface WindowOffsets {
  id?: string;
  name?: string;
  opensInMs: number;
  closesInMs?: number;
  resultsInMs?: number;
}

/** Replaces Mt. Whitney's windows at the provider, and returns them. */
export function setWhitneyWindows(server: TestServer, offsets: WindowOffsets[]) {
  const nowMs = server.clock.now();
  const toInstant = (offsetMs: number) => new Date(nowMs + offsetMs).toISOString();
  const windows = offsets.map(
    ({ opensInMs, closesInMs = opensInMs + 14 * DAY_MS, resultsInMs, ...identity }) => ({
      ...identity,
      opensAt: toInstant(opensInMs),
      closesAt: toInstant(closesInMs),
      resultsAt: resultsInMs === undefined ? null : toInstant(resultsInMs),
    }),
  );
  server.provider.setWindows(WHITNEY_FACILITY_ID, windows);
  return windows;
}

export async function createWhitneyWatcher(server: TestServer) {
  const user = await server.createUser();
  await postOrFail(user, "/watch", { permitId: WHITNEY_ID });
  return user;
}

/** Returns the kinds in the user's alert list, oldest first. */
export async function listAlertKinds(user: TestUser) {
  const { body } = await user.get("/alerts");
  return body.items.map((alert: { kind: string }) => alert.kind).reverse();
}
