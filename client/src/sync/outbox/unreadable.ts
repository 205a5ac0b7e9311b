import * as z from "zod";
import { hasNewerVersion, parseJson } from "../storage/format";
import { isUnanswered, type Submission } from "./submission";
import { submissionSchema } from "./submissionSchema";

/** A stored submission that cannot be sent now. Only the user may discard it. */
export type UnreadableSubmission = { id: string } & (
  | { cause: "readFailure" }
  | { cause: "damaged" }
  | ({ cause: "newerVersion" } & z.infer<typeof outlineSchema>)
);

/** The fields of a submission that every release keeps. */
const outlineSchema = z.object({
  sequence: z.int(),
  change: z.object({ tripId: z.string().optional() }),
  state: z.object({ status: z.string() }),
});

/**
 * Returns the submission in `text` if it fails only a rule on its values, which a release can
 * tighten. The server would refuse it for the same reason, so an unanswered one is refused here.
 */
export function decodeInvalidSubmission(text: string): Submission | undefined {
  const envelope = parseJson(text);
  const issues = z.object({ data: submissionSchema }).safeParse(envelope).error?.issues ?? [];
  const isWellFormed = !hasNewerVersion(text) && issues.every(({ code }) => code === "custom");
  if (!issues[0] || !isWellFormed) return undefined;
  const { data: submission } = envelope as { data: Submission };
  if (!isUnanswered(submission)) return submission;
  return { ...submission, state: { status: "refused", reason: issues[0].message } };
}

export function classifyUnreadable(id: string, text: string): UnreadableSubmission {
  const { data: envelope } = z.object({ data: outlineSchema }).safeParse(parseJson(text));
  return envelope ? { id, cause: "newerVersion", ...envelope.data } : { id, cause: "damaged" };
}

/** True if sending `submission` could overtake an earlier change that may yet be sent. */
export function isBlockedBy(
  unreadables: readonly UnreadableSubmission[],
  { change, sequence }: Submission,
): boolean {
  const tripId = "tripId" in change ? change.tripId : undefined;
  return unreadables.some(unreadable => {
    if (unreadable.cause !== "newerVersion") return unreadable.cause === "readFailure";
    const isAnswered = ["accepted", "refused"].includes(unreadable.state.status);
    return !isAnswered && unreadable.change.tripId === tripId && unreadable.sequence < sequence;
  });
}
