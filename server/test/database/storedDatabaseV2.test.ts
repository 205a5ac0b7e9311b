// Every release must open this dump, which has a record of each kind of 2.0.0. Never regenerate it after its release.
import { expect, onTestFinished, test } from "vitest";
import recorded from "../fixtures/database.v2.json";
import { createApiClient } from "../support/apiClient";
import { startDumpedServer } from "../support/dumpedServer";

test("each recorded request returns the records that were dumped", async () => {
  const server = await startDumpedServer("database.v2.sql", recorded.dumpedAt);
  onTestFinished(server.close);
  const api = createApiClient(server.url, recorded.token);

  for (const [path, expectedBody] of Object.entries(recorded.responses)) {
    expect((await api.get(path)).body, path).toMatchObject(expectedBody);
  }
});
