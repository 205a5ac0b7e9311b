import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { pino } from "pino";
import { describe, expect, test, vi } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { toInstant } from "../../src/database/columns";
import { startJobs } from "../../src/jobs/runner";
import { queueDueNews } from "../../src/news/check";
import { sendDueNews } from "../../src/news/delivery";
import { startServer } from "../../src/server";
import { createSmtpError, startSmtpServer } from "../mail/smtpRelay";
import { useIsolatedServer } from "../support/serverFixture";
import { addKindHooks } from "./kindHooks";
import { CATCH_UP_MS, createNewsCrew, createNewsHelpers, IMPORTANT_MS } from "./support";

const server = useIsolatedServer({ services: { logger: pino({ level: "silent" }) } });
const { sendNewsAfter, getSubjects } = createNewsHelpers(server);

const EXPECTED_SUBJECTS = [
  expect.stringMatching(/^Granite Basin starts .+: 1 thing left for you$/),
  "Granite Basin: 1 new message and 1 update for you",
  "Granite Basin: Maya set the location to Big Loon",
  "You were removed from Granite Basin",
];

/** Makes the four notices of `EXPECTED_SUBJECTS` due. */
async function createDueNews() {
  const startDate = toInstant(server.clock.now() + 2 * DAY_MS).slice(0, 10);
  const crew = await createNewsCrew(server, { startDate });
  const { maya, sam, priya, tripPath } = crew;
  await maya.delete(`${tripPath}/members/${priya.id}`);
  await maya.patch(tripPath, { locationText: "Big Loon" });
  await crew.assignItem("Stove", sam.id);
  await crew.sendMessage(maya, "See you there");
  server.clock.advance(CATCH_UP_MS);
  return crew;
}

const listAllSubjects = () => server.mailbox.mails.map(mail => mail.subject).sort();

/** Runs `work` on a server of its own, with the same database, clock and mailbox, then stops it. */
async function runOnNewServer(work) {
  const newServer = await startServer(server.context);
  await work(newServer.context).finally(newServer.close);
}

function failAllMail() {
  return vi.spyOn(server.mailbox, "send").mockRejectedValue(new Error("ECONNREFUSED"));
}

describe("each notice goes once", () => {
  test("when the alert job runs twice", async () => {
    await createDueNews();

    await runAlertJob(server.context);
    await runAlertJob(server.context);

    expect(listAllSubjects()).toEqual(EXPECTED_SUBJECTS);
  });

  test("when two servers run their background work", async () => {
    await createDueNews();
    async function runJobs(context) {
      const jobs = await startJobs(context);
      await vi.waitUntil(() => server.mailbox.mails.length >= 4, { timeout: 30_000 });
      await jobs.stop();
    }

    await Promise.all([runOnNewServer(runJobs), runOnNewServer(runJobs)]);
    await sendNewsAfter(DAY_MS);

    expect(listAllSubjects()).toEqual(EXPECTED_SUBJECTS);
  });

  test("when two servers check the same trip at the same moment", async () => {
    await createDueNews();

    await runOnNewServer(context => Promise.all([context, server.context].map(sendDueNews)));

    expect(listAllSubjects()).toEqual(EXPECTED_SUBJECTS);
  });

  test("when the server restarts before and after sending", async () => {
    await createDueNews();

    for (const work of [queueDueNews, sendDueNews, sendDueNews]) {
      await runOnNewServer(work);
      server.clock.advance(HOUR_MS);
    }

    expect(listAllSubjects()).toEqual(EXPECTED_SUBJECTS);
  });

  test("when the process that claimed it dies", async () => {
    await createDueNews();
    const send = vi.fn(() => new Promise(() => {}));
    sendDueNews({ ...server.context, mailer: { send } });
    await vi.waitUntil(() => send.mock.calls.length === 4, { timeout: 30_000 });

    await sendNewsAfter(MINUTE_MS);
    expect(listAllSubjects()).toEqual([]);

    await sendNewsAfter(2 * MINUTE_MS);
    expect(listAllSubjects()).toEqual(EXPECTED_SUBJECTS);
  });

  test("within 15 minutes of the end of a three-hour SMTP outage", async () => {
    await createDueNews();
    const outageEndMs = server.clock.now() + 3 * HOUR_MS;
    const { mailer, messages } = await startSmtpServer({
      onRcptTo: (_recipient, _session, done) =>
        done(server.clock.now() < outageEndMs ? createSmtpError(451, "try later") : undefined),
    });

    const messageCounts = [];
    for (let step = 0; step < 14; step++) {
      await sendDueNews({ ...server.context, mailer });
      messageCounts.push(messages.length);
      server.clock.advance(15 * MINUTE_MS);
    }

    expect(messageCounts.slice(-3)).toEqual([0, 4, 4]);
  });
});

test.each([
  { finalPlace: "Otter Bar", expected: ["Granite Basin: Maya set the location to Otter Bar"] },
  { finalPlace: "", expected: [] },
])("changes during an outage are merged, ending at '$finalPlace'", async testCase => {
  const { maya, sam, tripPath } = await createNewsCrew(server);
  const send = failAllMail();
  for (const locationText of ["Big Loon", testCase.finalPlace]) {
    await maya.patch(tripPath, { locationText });
    await sendNewsAfter(HOUR_MS);
  }
  send.mockRestore();

  await sendNewsAfter(HOUR_MS);

  expect(getSubjects(sam)).toEqual(testCase.expected);
});

test("a trip whose check fails delays no other trip, and is checked again", async () => {
  const crews = [await createNewsCrew(server), await createNewsCrew(server)];
  for (const { maya, tripPath } of crews) await maya.patch(tripPath, { locationText: "Big Loon" });
  addKindHooks({ listReminders: vi.fn().mockRejectedValueOnce(new Error("defect in a kind")) });

  await sendNewsAfter(IMPORTANT_MS);
  expect(server.mailbox.mails).toHaveLength(2);

  await sendNewsAfter(MINUTE_MS);
  expect(server.mailbox.mails).toHaveLength(4);
});

test("a user who has registered with a push gateway gets a push and no mail", async () => {
  const { maya, sam, tripPath, sendMessage } = await createNewsCrew(server);
  await sam.put("/me/push", { token: "installation-1" });
  await sendMessage(maya, "Can you drive?", { mentionIds: [sam.id] });
  server.clock.advance(IMPORTANT_MS);
  const send = vi.fn();

  await sendDueNews({ ...server.context, pushGateway: { send } });

  expect(send.mock.calls).toEqual([
    [sam.id, "Granite Basin: Maya mentioned you", "Maya: Can you drive?", `/app${tripPath}/chat`],
  ]);
  expect(server.mailbox.mails).toEqual([]);
});
