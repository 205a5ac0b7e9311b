// Runs the real server outside jest's sandbox, which replaces Node's network globals.
import { DAY_MS } from "@trailmuster/contract/durations";
import { runAlertJob } from "@trailmuster/server/alerts/job";
import { createApiClient } from "@trailmuster/server/test/support/apiClient";
import { createPhoto } from "@trailmuster/server/test/support/photos";
import { getLatestCode } from "@trailmuster/server/test/support/signIn";
import { startTestServer } from "@trailmuster/server/test/support/testServer";

const server = await startTestServer();

const procedures = {
  getUrl: () => server.url,
  createUser: server.createUser,
  getLatestCode: email => getLatestCode(server, email),
  sendRequest: (token, method, path, body) =>
    createApiClient(server.url, token).sendRequest(method, path, body ?? undefined),
  createJpegBase64: async () => (await createPhoto().jpeg().toBuffer()).toString("base64"),
  async runAlertJobAfter(delayMs) {
    server.clock.advance(delayMs);
    await runAlertJob(server.context);
  },
  async openLottery(facilityId) {
    const opensAt = Date.now();
    server.provider.setWindows(facilityId, [{ opensAt, closesAt: opensAt + 14 * DAY_MS }]);
    await runAlertJob(server.context);
  },
};

process.on("message", async ({ name, parameters }) => {
  process.send({ result: await procedures[name](...parameters) });
});
process.on("disconnect", server.close);
