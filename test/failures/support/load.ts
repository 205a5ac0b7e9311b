import { expect, onTestFinished, vi } from "vitest";
import { createApiClient } from "../../../server/test/support/apiClient";
import { createTrip, joinTrip } from "../../../server/test/support/crew";
import type { Cluster } from "./cluster";
import { fetchWrites, RECOVERY_WAIT, startLoadClient } from "./loadClient";

const CLIENT_COUNT = 4;
const PROGRESS_WRITE_COUNT = 10;

/** Starts a crew that writes to one trip through both servers, and waits until it is under way. */
export async function startLoad(cluster: Cluster) {
  const tokens = await Promise.all(Array.from({ length: CLIENT_COUNT }, cluster.createToken));
  const [organizer, ...members] = tokens.map(token =>
    createApiClient(cluster.servers[0].url, token),
  );
  const { id: tripId } = await createTrip(organizer);
  for (const member of members) await joinTrip(organizer, tripId, member);
  const clients = tokens.map((token, index) => startLoadClient(cluster, token, tripId, index));
  onTestFinished(async () => {
    await Promise.allSettled(clients.map(client => client.stopWriting()));
    await Promise.all(clients.map(client => client.disconnect()));
  });

  async function waitForProgress() {
    await Promise.all(
      clients.map(({ acknowledgedWrites, receivedWrites }) => {
        const targetIndex = acknowledgedWrites.length + PROGRESS_WRITE_COUNT;
        return vi.waitUntil(
          () => receivedWrites.includes(acknowledgedWrites[targetIndex]),
          RECOVERY_WAIT,
        );
      }),
    );
  }

  /** Expects writing to resume, each write to be stored once and in order, and every client to agree. */
  async function expectRecovery() {
    await waitForProgress();
    await Promise.all(clients.map(client => client.stopWriting()));
    const { writes } = await vi.waitFor(
      () => fetchWrites(cluster.servers[0].url, tokens[0], tripId),
      RECOVERY_WAIT,
    );
    for (const [index, { acknowledgedWrites, receivedWrites }] of clients.entries()) {
      expect(writes.filter(write => write.startsWith(`client ${index} `))).toEqual(
        acknowledgedWrites,
      );
      await vi.waitFor(() => expect(receivedWrites).toEqual(writes), RECOVERY_WAIT);
    }
  }

  await waitForProgress();
  return {
    tripId,
    organizer,
    organizerToken: tokens[0],
    expectRecovery,
    getCloseCodes: () => clients.flatMap(client => client.closeCodes),
  };
}
