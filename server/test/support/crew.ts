import assert from "node:assert/strict";
import type { Invite } from "@trailmuster/contract/invites";
import type { Trip } from "@trailmuster/contract/trips";
import type { createApiClient } from "./apiClient";

type ApiUser = Pick<ReturnType<typeof createApiClient>, "post">;

export const TRIP_FIELDS = {
  name: "Granite Basin",
  type: "backpacking",
  startDate: "2099-08-01",
  endDate: "2099-08-04",
};

/** POSTs a test's precondition, and fails at once if the server refuses it. */
export async function postOrFail(user: ApiUser, path: string, body?: object) {
  const response = await user.post(path, body);
  assert(response.status < 300, `POST ${path}: ${response.status} ${response.body.message}`);
  return response.body;
}

export function createTrip(user: ApiUser, fields: object = {}): Promise<Trip> {
  return postOrFail(user, "/trips", { ...TRIP_FIELDS, ...fields });
}

export function createInvite(inviter: ApiUser, tripId: string, label = ""): Promise<Invite> {
  return postOrFail(inviter, `/trips/${tripId}/invites`, { label });
}

export async function joinTrip(inviter: ApiUser, tripId: string, user: ApiUser): Promise<void> {
  const { code } = await createInvite(inviter, tripId);
  await postOrFail(user, `/invites/${code}/accept`);
}
