import { createStore } from "jotai/vanilla";
import { expect, test, vi } from "vitest";
import { createConnection } from "@/sync/connection";
import { createSyncState } from "@/sync/state";
import { createManualClock } from "../support/manualClock";

/** Starts a request that never ends. */
function startRequest() {
  const [clock, store, state] = [createManualClock(), createStore(), createSyncState({})];
  const transport = vi.fn(_request => new Promise(() => {}));
  createConnection({ clock, store, state }, transport).send({ url: "/trips" });
  const [request] = transport.mock.lastCall;
  return { clock, request, isSlow: () => store.get(state.slowRequestCount) > 0 };
}

test("a reply that keeps arriving is not slow", async () => {
  const { clock, request, isSlow } = startRequest();

  for (const loaded of [1000, 2000, 3000]) {
    await clock.advance(3000);
    request.onDownloadProgress?.({ loaded });
  }

  expect(isSlow()).toBe(false);
});

test("a reply that stalls for 4 s is slow", async () => {
  const { clock, request, isSlow } = startRequest();
  request.onDownloadProgress?.({ loaded: 1000 });

  await clock.advance(4000);

  expect(isSlow()).toBe(true);
});

test("a buffered upload is not slow while it drains", async () => {
  const { clock, request, isSlow } = startRequest();
  request.onUploadProgress?.({ loaded: 16_000 });

  await clock.advance(7000);

  expect(isSlow()).toBe(false);
});
