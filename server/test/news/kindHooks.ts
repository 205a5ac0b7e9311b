import { onTestFinished } from "vitest";
import { SERVER_KINDS } from "../../src/feed/kinds";

/** Gives `hooks` to a kind that has none, for the current test. */
export function addKindHooks(hooks: object) {
  const { pinnedMessages } = SERVER_KINDS;
  SERVER_KINDS.pinnedMessages = { ...pinnedMessages, ...hooks };
  onTestFinished(() => {
    SERVER_KINDS.pinnedMessages = pinnedMessages;
  });
}
