import { randomUUID } from "node:crypto";
import { postOrFail } from "../support/crew";

/** Returns the member id of a new guest of `host`. */
export async function addGuest(host, tripId: string, fields: object = {}): Promise<string> {
  const id = randomUUID();
  await postOrFail(host, `/trips/${tripId}/guests`, { id, displayName: "Ollie", ...fields });
  return id;
}
