// React Native's own XMLHttpRequest, with the test as its native half.
import "./support/fakeNetworking";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createHttpClient } from "@/services/api/transport";
import { createManualClock } from "../unit/support/manualClock";

const API_URL = "http://127.0.0.1";

let requestId = 0;

function emitEvent(name: string, ...values: unknown[]) {
  DeviceEventEmitter.emit(name, [requestId, ...values]);
}

async function startRequest(config = {}) {
  let isIncremental = false;
  Object.assign(NativeModules.Networking, {
    abortRequest: jest.fn(),
    sendRequest: Platform.select({
      ios(query, reportRequestId) {
        isIncremental = query.incrementalUpdates;
        reportRequestId(++requestId);
      },
      android(_method, _url, id, _headers, _data, _responseType, useIncrementalUpdates) {
        isIncremental = useIncrementalUpdates;
        requestId = id;
      },
    }),
  });
  const clock = createManualClock();
  const result = createHttpClient(API_URL, clock)
    .request(config)
    .then(
      ({ status }) => status,
      ({ code }) => code,
    );
  await clock.advance(0);
  return { clock, result, isIncremental };
}

test("the native side is asked for download progress", async () => {
  expect((await startRequest()).isIncremental).toBe(true);
});

test("a request with no progress is aborted natively after 10 s", async () => {
  const { clock, result } = await startRequest();

  await clock.advance(10_000);

  expect(await result).toBe("ERR_CANCELED");
  expect(NativeModules.Networking.abortRequest).toHaveBeenCalledWith(requestId);
});

test("a chunk of a compressed reply, whose length is unknown, restarts the timeout", async () => {
  const { clock, result } = await startRequest();
  emitEvent("didReceiveNetworkResponse", 200, {}, API_URL);

  await clock.advance(9000);
  emitEvent("didReceiveNetworkIncrementalData", "a", 1, -1);
  await clock.advance(9000);
  emitEvent("didCompleteNetworkResponse", "", false);

  expect(await result).toBe(200);
});

test("upload progress restarts the timeout", async () => {
  const { clock, result } = await startRequest({ method: "POST", data: { text: "Hello" } });

  await clock.advance(9000);
  emitEvent("didSendNetworkData", 1, 16);
  await clock.advance(9000);
  emitEvent("didReceiveNetworkResponse", 204, {}, API_URL);
  emitEvent("didCompleteNetworkResponse", "", false);

  expect(await result).toBe(204);
});
