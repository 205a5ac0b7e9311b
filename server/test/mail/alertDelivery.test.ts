import { MINUTE_MS } from "@trailmuster/contract/durations";
import { expect, test, vi } from "vitest";
import { deliverDueAlerts } from "../../src/alerts/delivery";
import { runAlertJob } from "../../src/alerts/job";
import { createWhitneyWatcher, setWhitneyWindows } from "../support/alerts";
import { useIsolatedServer } from "../support/serverFixture";
import { createSmtpError, startSmtpServer } from "./smtpRelay";

const server = useIsolatedServer();

async function sendAlertAndRetry(mailer) {
  await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  const context = { ...server.context, mailer };
  await runAlertJob(context);
  server.clock.advance(10 * MINUTE_MS);
  await deliverDueAlerts(context);
}

test.each([
  { responseCode: 550, attemptCount: 1 },
  { responseCode: 450, attemptCount: 2 },
])(
  "an alert whose recipient gets $responseCode has $attemptCount attempts",
  async ({ responseCode, attemptCount }) => {
    const onRcptTo = vi.fn((_recipient, _session, done) =>
      done(createSmtpError(responseCode, "mailbox unavailable")),
    );
    const { mailer } = await startSmtpServer({ onRcptTo });
    await sendAlertAndRetry(mailer);
    expect(onRcptTo).toHaveBeenCalledTimes(attemptCount);
  },
);

test("a relay that takes 9 s to confirm an alert receives it once", async () => {
  const { mailer, messages } = await startSmtpServer({ replyDelayMs: 9000 });
  await sendAlertAndRetry(mailer);
  expect(messages).toHaveLength(1);
});
