import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { TripEvent } from "@trailmuster/contract/events";
import { vi } from "vitest";
import { createApiClient } from "../../../server/test/support/apiClient";
import { openSocket, type SocketClient } from "../../../server/test/support/socketClient";
import type { Cluster } from "./cluster";

export const RECOVERY_WAIT = { timeout: 60_000, interval: 100 };
const MAX_WRITE_COUNT = 2000;
const WRITE_INTERVAL_MS = 10;

/** Returns the texts and item names of the events after `since`, and the stamp that they reach. */
export async function fetchWrites(serverUrl: string, token: string, tripId: string, since = 0) {
  const api = createApiClient(serverUrl, token);
  const result = { writes: [] as string[], stamp: since };
  while (true) {
    const { status, body } = await api.get(`/trips/${tripId}/changes?since=${result.stamp}`);
    assert.equal(status, 200);
    result.writes.push(...body.events.flatMap(getWrite));
    result.stamp = body.stamp;
    if (!body.more) return result;
  }
}

function getWrite(event: TripEvent): string[] {
  if (event.type === "message.new") return [event.message.text];
  return event.type === "gear.changed" ? [event.item.name] : [];
}

/**
 * A crew member who writes continuously, retries until acknowledged, and moves to the other server
 * when the socket closes. It catches up only after connecting, so an event that an open socket
 * drops, repeats or reorders shows in `receivedWrites`.
 */
export function startLoadClient(cluster: Cluster, token: string, tripId: string, index: number) {
  const acknowledgedWrites: string[] = [];
  const receivedWrites: string[] = [];
  const closeCodes: number[] = [];
  let stamp = 0;
  let isWriting = true;
  let isConnecting = true;
  let client: SocketClient;

  const getServerUrl = () => cluster.servers[(index + closeCodes.length) % 2].url;

  async function followSocket() {
    await client.waitForFrame("ready");
    const missed = await fetchWrites(getServerUrl(), token, tripId, stamp);
    receivedWrites.push(...missed.writes);
    stamp = missed.stamp;
    function applyFrame(frame) {
      if (!("previous" in frame) || frame.stamp <= missed.stamp) return;
      receivedWrites.push(...getWrite(frame));
      stamp = frame.stamp;
    }
    client.frames.forEach(applyFrame);
    client.socket.on("message", data => applyFrame(JSON.parse(String(data))));
  }

  async function stayConnected() {
    while (isConnecting) {
      client = openSocket(getServerUrl(), token, tripId);
      await followSocket().catch(() => client.socket.close());
      closeCodes.push((await client.closed).code);
      await sleep(RECOVERY_WAIT.interval);
    }
  }

  async function sendMessage(text: string, id: string) {
    assert.equal(client.socket.readyState, client.socket.OPEN);
    assert.equal((await client.sendMessage(text, id)).type, "ack");
  }

  // The item has no id, so only its Idempotency-Key prevents a duplicate.
  async function addItem(name: string, key: string) {
    const api = createApiClient(getServerUrl(), token);
    const response = await api.post(`/trips/${tripId}/gear`, { name }, { "idempotency-key": key });
    assert.equal(response.status, 201);
  }

  async function writeContinuously() {
    while (isWriting && acknowledgedWrites.length < MAX_WRITE_COUNT) {
      const write = `client ${index} write ${acknowledgedWrites.length}`;
      const id = randomUUID();
      const sendWrite = acknowledgedWrites.length % 5 === 0 ? addItem : sendMessage;
      await vi.waitFor(() => sendWrite(write, id), RECOVERY_WAIT);
      acknowledgedWrites.push(write);
      await sleep(WRITE_INTERVAL_MS);
    }
  }

  const connectionLoop = stayConnected();
  const writeLoop = writeContinuously();

  return {
    acknowledgedWrites,
    receivedWrites,
    closeCodes,
    stopWriting() {
      isWriting = false;
      return writeLoop;
    },
    disconnect() {
      isConnecting = false;
      client.socket.terminate();
      return connectionLoop;
    },
  };
}
