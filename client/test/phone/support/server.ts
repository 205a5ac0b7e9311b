import assert from "node:assert/strict";
import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

let serverProcess: ChildProcess;
let exitPromise: Promise<unknown>;

export function startServer() {
  serverProcess = fork(join(__dirname, "serverProcess.mts"), { execArgv: ["--import", "tsx"] });
  exitPromise = once(serverProcess, "exit");
}

export async function stopServer() {
  serverProcess.disconnect();
  await exitPromise;
}

/** Calls a procedure of serverProcess.mts. Calls must not overlap. */
export async function callServer(name: string, ...parameters: unknown[]) {
  serverProcess.send({ name, parameters });
  const [{ result }] = await Promise.race([
    once(serverProcess, "message"),
    exitPromise.then(() => assert.fail(`the server process exited during ${name}`)),
  ]);
  return result;
}

/** Creates an account. Its `request` acts from another device, and fails on an error status. */
export async function createUser(displayName = "Maya") {
  const { id, email, token } = await callServer("createUser", displayName);
  async function sendOrFail(method: string, path: string, body?: object) {
    const response = await callServer("sendRequest", token, method, path, body);
    assert(response.status < 300, `${method} ${path}: ${response.status} ${response.body.message}`);
    return response.body;
  }
  return { id, email, token, request: sendOrFail };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Creates the trip "Granite Basin", which Maya organizes and Jonas has joined. */
export async function createCrew() {
  const maya = await createUser("Maya");
  const jonas = await createUser("Jonas");
  const trip = await maya.request("POST", "/trips", {
    name: "Granite Basin",
    type: "backpacking",
    startDate: "2099-08-01",
    endDate: "2099-08-04",
  });
  const tripPath = `/trips/${trip.id}`;
  const createInviteCode = async () => (await maya.request("POST", `${tripPath}/invites`, {})).code;
  await jonas.request("POST", `/invites/${await createInviteCode()}/accept`);
  return { maya, jonas, tripPath, createInviteCode };
}
