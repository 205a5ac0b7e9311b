import { spawn } from "node:child_process";
import { once } from "node:events";
import { Agent, request } from "node:http";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";
import { getDatabaseUrl } from "../../../dev/server/localDatabase";
import { useSharedServer } from "../support/serverFixture";

const MAIN_PATH = fileURLToPath(new URL("../../src/main.ts", import.meta.url));
const OUTPUT_TIMEOUT_MS = 50_000;

// Supplies the database, the permit provider and a port that is in use.
const server = useSharedServer();

function spawnMain(environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: server.database.url,
      PUBLIC_URL: "https://trailmuster.example",
      SMTP_URL: "smtp://mail.invalid",
      MAIL_FROM: "hello@trailmuster.example",
      HOST: "127.0.0.1",
      PORT: "0",
      RECREATION_GOV_URL: server.provider.url,
      RIDB_URL: server.provider.url,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const output: string[] = [];
  child.stdout.on("data", chunk => output.push(String(chunk)));
  child.stderr.on("data", chunk => output.push(String(chunk)));
  return {
    child,
    exit: once(child, "close").then(([exitCode]) => ({ exitCode, output: output.join("") })),
    waitForOutput: (pattern: RegExp) =>
      vi.waitUntil(() => output.join("").match(pattern)?.[0], OUTPUT_TIMEOUT_MS),
  };
}

test("a missing setting stops start-up with one line", async () => {
  const { exit } = spawnMain({ SMTP_URL: "" });
  expect(await exit).toEqual({ exitCode: 1, output: "Setting SMTP_URL is required.\n" });
});

test("a missing database stops start-up with one line", async () => {
  const { exit } = spawnMain({ DATABASE_URL: getDatabaseUrl(`${server.database.name}_missing`) });
  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot open the database at DATABASE_URL: .*_missing.*\n$/),
  });
});

test("a port that is in use stops start-up and names the setting", async () => {
  const { exit } = spawnMain({ PORT: new URL(server.url).port, LOG_LEVEL: "warn" });
  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot listen on HOST and PORT: .*EADDRINUSE.*\n$/),
  });
});

test("SIGTERM finishes a request in progress on a keep-alive connection, then exits", async () => {
  const user = await server.createUser();
  const { child, exit, waitForOutput } = spawnMain();
  const url = await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  const edit = request(`${url}/me`, {
    method: "PATCH",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${user.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(edit, "continue");

  child.kill("SIGTERM");
  await waitForOutput(/draining/);
  edit.end(JSON.stringify({ displayName: "Maya R." }));

  const [response] = await once(edit, "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toMatchObject({ exitCode: 0 });
});
