import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@trailmuster/contract/durations";
import fc from "fast-check";
import { pino } from "pino";
import { expect, test } from "vitest";
import { sendDueNews } from "../../src/news/delivery";
import { useSharedServer } from "../support/serverFixture";
import { createNewsCrew, createNewsHelpers } from "./support";

const server = useSharedServer({ services: { logger: pino({ level: "silent" }) } });
const { sendNewsAfter, getMails } = createNewsHelpers(server);

const FAILING_MAILER = { send: () => Promise.reject(new Error("ECONNREFUSED")) };

const stepArbitrary = fc.record({
  action: fc.constantFrom("message", "message", "mention", "delete", "read"),
  delayMs: fc.constantFrom(SECOND_MS, MINUTE_MS, 16 * MINUTE_MS, 9 * HOUR_MS),
  isMailDown: fc.boolean(),
});

async function runSteps(steps) {
  const { maya, sam, tripPath, sendMessage, markSeen } = await createNewsCrew(server);
  const listMailedTexts = () => getMails(sam).flatMap(mail => mail.text.match(/(?<=^> ).*/gm));
  const isMailed = message => listMailedTexts().includes(message.text);
  let expectedMessages = [];

  for (const [index, { action, delayMs, isMailDown }] of steps.entries()) {
    const newest = expectedMessages.at(-1);
    if (action === "read") {
      await markSeen(sam);
      expectedMessages = expectedMessages.filter(isMailed);
    } else if (action === "delete" && newest) {
      await maya.delete(`${tripPath}/messages/${newest.id}`);
      if (!isMailed(newest)) expectedMessages.pop();
    } else {
      const mentionIds = action === "mention" ? [sam.id] : [];
      expectedMessages.push(await sendMessage(maya, `Message ${index}`, { mentionIds }));
    }
    server.clock.advance(delayMs);
    const context = { ...server.context, mailer: isMailDown ? FAILING_MAILER : server.mailbox };
    await Promise.all([sendDueNews(context), sendDueNews(context)]);
  }
  await sendNewsAfter(DAY_MS);

  return {
    mailedTexts: listMailedTexts(),
    expectedTexts: expectedMessages.map(({ text }) => text),
  };
}

test("each message is mailed exactly once, unless it was read or deleted first", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 10 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { mailedTexts, expectedTexts } = await runSteps(steps);
    expect(mailedTexts.sort()).toEqual(expectedTexts.sort());
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});
