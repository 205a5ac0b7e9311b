import type { Activity } from "@trailmuster/contract/activity";
import type { GearItem } from "@trailmuster/contract/gear";
import { createTrip, joinTrip, postOrFail } from "../support/crew";
import type { TestServer, TestUser } from "../support/testServer";

/** Creates a trip that Maya organizes and Jonas has joined. */
export async function createGearTrip(server: TestServer, tripFields?: object) {
  const maya = await server.createUser("Maya");
  const jonas = await server.createUser("Jonas");
  const trip = await createTrip(maya, tripFields);
  await joinTrip(maya, trip.id, jonas);
  const gearPath = `/trips/${trip.id}/gear`;
  return {
    maya,
    jonas,
    tripId: trip.id,
    gearPath,
    addItem: (fields: object = {}): Promise<GearItem> =>
      postOrFail(maya, gearPath, { name: "Stove", ...fields }),
    listItems: async (): Promise<GearItem[]> => (await maya.get(gearPath)).body.items,
    async listActions(type: string) {
      const { body } = await maya.get(`/trips/${trip.id}/activity`);
      return body.items.flatMap(({ action }: Activity) => (action?.type === type ? action : []));
    },
    claimItem: (user: TestUser, itemId: string, fields: object = {}, headers?: object) =>
      user.post(
        `${gearPath}/${itemId}/claim`,
        { claimedAt: new Date().toISOString(), ...fields },
        headers,
      ),
    assignItems: (user: TestUser, items: GearItem[], assigneeId: string) =>
      user.post(`${gearPath}/batch-claim`, {
        claimedAt: new Date().toISOString(),
        assigneeId,
        items: items.map(item => ({
          id: item.id,
          expectedAssigneeId: item.assigneeId,
          expectedQuantity: item.quantity,
        })),
      }),
    deleteItems: (user: TestUser, items: { id: string }[]) =>
      user.post(`${gearPath}/batch-delete`, { items: items.map(({ id }) => ({ id })) }),
    async addMember(displayName: string) {
      const user = await server.createUser(displayName);
      await joinTrip(maya, trip.id, user);
      return user;
    },
  };
}

export type GearTrip = Awaited<ReturnType<typeof createGearTrip>>;
