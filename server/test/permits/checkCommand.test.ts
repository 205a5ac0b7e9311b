import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { startPermitProvider } from "../../../dev/server/permitProvider/server";
import {
  buildRun,
  buildSearchPage,
  buildSearchRecord,
  FEED_PATH,
  RIDB_MEDIA_PATH,
  SEARCH_PATH,
  startStubProvider,
} from "./stubProvider";

const ENTRY_POINT = fileURLToPath(new URL("../../src/checkPermitSource.ts", import.meta.url));

/** `settings` is the whole environment, which shows that the command needs no database. */
function runCheckCommand(settings: { RECREATION_GOV_URL: string; RIDB_URL: string }) {
  return new Promise<{ exitCode: unknown; output: string }>(resolve => {
    execFile(
      process.execPath,
      ["--import", "tsx", ENTRY_POINT],
      { env: settings },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

test("passes against the stand-in, with one request per endpoint", async () => {
  const provider = await startPermitProvider();
  onTestFinished(() => provider.close());
  const { exitCode, output } = await runCheckCommand({
    RECREATION_GOV_URL: provider.url,
    RIDB_URL: provider.url,
  });
  expect(output).toMatch(/^OK +Catalogue: 25 permits/);
  expect(exitCode).toBe(0);
  expect(provider.requests).toHaveLength(4);
});

test.each([
  [
    "a missing required field",
    { [FEED_PATH]: { lotteries: [buildRun({ open_at: undefined })] } },
    "open_at",
  ],
  ["an optional field that is always missing", {}, "no record has a usable state_code"],
  ["a refused RIDB key", { [RIDB_MEDIA_PATH]: 401 }, "returned 401"],
])("fails and names %s", async (_name, responses, expectedText) => {
  const { settings } = await startStubProvider(
    { [SEARCH_PATH]: buildSearchPage(buildSearchRecord()), ...responses },
    "key",
  );
  expect(await runCheckCommand(settings)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(expectedText),
  });
});

test("makes no further request after a 403", async () => {
  const { settings, requests } = await startStubProvider({ [SEARCH_PATH]: 403 });
  expect((await runCheckCommand(settings)).output).toContain("returned 403");
  expect(requests).toHaveLength(1);
});
