import { EventEmitter } from "node:events";
import { ApiError, createBusyError } from "@trailmuster/contract/errors";
import { expect, test, vi } from "vitest";
import { describeCrash } from "@/core/crashReport";
import { NetworkError } from "@/services/api/transport";
import { createTask } from "@/sync/task";
import { connectTripSocket } from "@/sync/trips/tripSocket";
import { createManualClock } from "../support/manualClock";

const SERVER_ERROR = new ApiError(500, "server_error", "Something went wrong.");

function createContext() {
  const { signal } = new AbortController();
  return { clock: createManualClock(), signal, getRandom: () => 0, reportError: vi.fn() };
}

test.each([
  ["a recurring 500", SERVER_ERROR, 10, 1],
  ["a recurring 400", new ApiError(400, "invalid_input", "Bad."), 10, 1],
  ["a 500 that passes", SERVER_ERROR, 2, 0],
  ["a busy server", createBusyError(), 10, 0],
  ["a network failure", new NetworkError("No signal"), 10, 0],
])("a task that meets %s is reported as expected", async (_name, error, runCount, reportCount) => {
  const context = createContext();
  const task = createTask(context, () => Promise.reject(error));

  for (let index = 0; index < runCount; index++) await task.run();

  expect(context.reportError).toHaveBeenCalledTimes(reportCount);
});

test("an unreadable socket frame is reported", () => {
  const emitter = new EventEmitter();
  const openSocket = () => ({ addEventListener: emitter.on.bind(emitter) });
  const context = { ...createContext(), openSocket };
  connectTripSocket(context, { tripId: "trip" }, {});

  emitter.emit("message", { data: '{"type":"gear.changed","stamp":2,"previous":1,"item":{}}' });

  expect(context.reportError.mock.calls).toMatchObject([[{ name: "FrameParseError" }]]);
});

test("the report of an ApiError names its status and code", () => {
  expect(describeCrash(SERVER_ERROR).errorName).toBe("ApiError_500_server_error");
});
