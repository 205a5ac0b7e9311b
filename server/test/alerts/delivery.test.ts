import { DAY_MS, MINUTE_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { deliverDueAlerts } from "../../src/alerts/delivery";
import { checkLotteries, runAlertJob } from "../../src/alerts/job";
import { suspendAccount } from "../../src/moderation/operatorService";
import {
  createWhitneyWatcher,
  listAlertKinds,
  setWhitneyWindows,
  WHITNEY_ID,
} from "../support/alerts";
import { useIsolatedServer } from "../support/serverFixture";
import { getMailsTo } from "../support/signIn";
import type { TestUser } from "../support/testServer";

const sendPush = vi.fn();
const server = useIsolatedServer({ services: { pushGateway: { send: sendPush } } });
let watcher: TestUser;

beforeEach(async () => {
  sendPush.mockReset();
  watcher = await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
});

async function deliverAfter(delayMs: number) {
  server.clock.advance(delayMs);
  await deliverDueAlerts(server.context);
}

describe("channel", () => {
  test("a user registered with the gateway gets one push and no e-mail", async () => {
    await watcher.put("/me/push", { token: "installation-1" });

    await runAlertJob(server.context);
    await runAlertJob(server.context);

    expect(sendPush.mock.calls).toEqual([
      [
        watcher.id,
        "Mt. Whitney: applications are open",
        expect.any(String),
        `/app/permits/${WHITNEY_ID}`,
      ],
    ]);
    expect(server.mailbox.mails).toEqual([]);
  });

  test("an unregistered user gets an e-mail that links to the permit, and no push", async () => {
    await runAlertJob(server.context);

    const permitUrl = expect.stringContaining(
      `https://trailmuster.example/app/permits/${WHITNEY_ID}`,
    );
    expect(getMailsTo(server, watcher.email)).toMatchObject([
      { subject: "Mt. Whitney: applications are open", text: permitUrl, html: permitUrl },
    ]);
    expect(sendPush).not.toHaveBeenCalled();
  });

  test("a suspended user gets no e-mail", async () => {
    await suspendAccount(server.context, watcher.id);

    await runAlertJob(server.context);

    expect(getMailsTo(server, watcher.email)).toEqual([]);
  });

  test("a registered user gets an e-mail from a server that has no gateway", async () => {
    await watcher.put("/me/push", { token: "installation-1" });

    await runAlertJob({ ...server.context, pushGateway: undefined });

    expect(getMailsTo(server, watcher.email)).toHaveLength(1);
  });

  test("a user whose device then registers a null token gets an e-mail", async () => {
    await watcher.put("/me/push", { token: "installation-1" });
    await watcher.put("/me/push", { token: null });

    await runAlertJob(server.context);

    expect(getMailsTo(server, watcher.email)).toHaveLength(1);
  });

  test("with e-mail alerts off, the alert is only listed", async () => {
    await watcher.patch("/me", { emailAlerts: false });

    await runAlertJob(server.context);

    expect(await listAlertKinds(watcher)).toEqual(["opens"]);
    expect(server.mailbox.mails).toEqual([]);
  });

  test("a push token with a NUL gets 400", async () => {
    expect((await watcher.put("/me/push", { token: "a\0b" })).status).toBe(400);
  });
});

describe("failure", () => {
  test("exactly one e-mail arrives within 15 seconds when the mail server was down", async () => {
    vi.spyOn(server.mailbox, "send").mockRejectedValueOnce(new Error("ECONNREFUSED"));
    await runAlertJob(server.context);

    await deliverAfter(10 * SECOND_MS);
    expect(server.mailbox.mails).toHaveLength(1);

    await deliverAfter(DAY_MS);
    expect(server.mailbox.mails).toHaveLength(1);
  });

  test("a retry keeps the Message-ID", async () => {
    const send = vi.spyOn(server.mailbox, "send").mockRejectedValueOnce(new Error("ETIMEDOUT"));
    await runAlertJob(server.context);

    await deliverAfter(MINUTE_MS);

    const [firstId, secondId] = send.mock.calls.map(([mail]) => mail.messageId);
    expect(firstId).toMatch(/^<.+@trailmuster\.example>$/);
    expect(secondId).toBe(firstId);
  });

  test("retries become less frequent", async () => {
    const send = vi.spyOn(server.mailbox, "send").mockRejectedValue(new Error("ECONNREFUSED"));
    await checkLotteries(server.context);
    const startMs = server.clock.now();

    const attemptSeconds = [];
    for (let second = 0; second <= 80; second += 5) {
      const clock = { now: () => startMs + second * SECOND_MS };
      await deliverDueAlerts({ ...server.context, clock });
      if (send.mock.calls.length > attemptSeconds.length) attemptSeconds.push(second);
    }

    expect(attemptSeconds).toEqual([0, 5, 15, 35, 75]);
  });

  test("a failed push is retried", async () => {
    await watcher.put("/me/push", { token: "installation-1" });
    sendPush.mockRejectedValueOnce(new Error("gateway unavailable"));
    await runAlertJob(server.context);

    await deliverAfter(MINUTE_MS);

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  test("an opening alert is not sent after its window has closed", async () => {
    await checkLotteries(server.context);

    await deliverAfter(15 * DAY_MS);

    expect(server.mailbox.mails).toEqual([]);
  });

  test("a stalled address delays no other recipient", async () => {
    await Promise.all(Array.from({ length: 30 }, () => createWhitneyWatcher(server)));
    let rejectStalledSend: (error: Error) => void;
    vi.spyOn(server.mailbox, "send").mockReturnValueOnce(
      new Promise((_, reject) => {
        rejectStalledSend = reject;
      }),
    );

    const job = runAlertJob(server.context);

    await expect.poll(() => server.mailbox.mails.length, { timeout: 30_000 }).toBe(30);
    rejectStalledSend(new Error("550 no such user"));
    await job;
  });

  test("an alert claimed by a process that died is sent when the lease ends", async () => {
    const send = vi.spyOn(server.mailbox, "send").mockReturnValueOnce(new Promise(() => {}));
    runAlertJob(server.context);
    await expect.poll(() => send.mock.calls.length, { timeout: 30_000 }).toBe(1);

    await deliverAfter(MINUTE_MS);
    expect(server.mailbox.mails).toHaveLength(0);

    await deliverAfter(2 * MINUTE_MS);
    expect(server.mailbox.mails).toHaveLength(1);
  });
});
