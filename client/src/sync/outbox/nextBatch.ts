import { MAX_BATCH_REQUESTS } from "@trailmuster/contract/batch";
import { getDefinition, getLaneId, getSubjectIds } from "../changes";
import { countBytes } from "../storage/format";
import { listDependents } from "./dependents";
import { isUnanswered, type Submission } from "./submission";
import { isBlockedBy, type UnreadableSubmission } from "./unreadable";

/** Under 3 s at 50 kbit/s, which is what a lost reply wastes. A larger change is sent alone. */
const MAX_BATCH_BYTES = 16 * 1024;

function haveSameSubject(a: Submission, b: Submission): boolean {
  const subjectIds = getSubjectIds(a.change);
  return getSubjectIds(b.change).some(id => subjectIds.includes(id));
}

/** Later changes overtake a held one, except that one to the same record ends the hold. */
function findNextSubmission(lane: readonly Submission[]): Submission | undefined {
  const firstDue = lane.find(submission => submission.state.status !== "held");
  return (
    firstDue &&
    lane.find(submission => submission === firstDue || haveSameSubject(submission, firstDue))
  );
}

function countRequestBytes({ change }: Submission): number {
  return countBytes(JSON.stringify(getDefinition(change).buildRequest(change)));
}

/** Returns the submissions of one lane that can be sent now, together and in this order. */
export function selectNextBatch(
  outbox: readonly Submission[],
  unreadables: readonly UnreadableSubmission[],
  laneId: string,
): Submission[] {
  const unanswered = outbox.filter(isUnanswered);
  const lane = unanswered.filter(({ change }) => getLaneId(change) === laneId);
  const otherLanes = unanswered.filter(({ change }) => getLaneId(change) !== laneId);
  const isBlocked = (submission: Submission): boolean =>
    isBlockedBy(unreadables, submission) ||
    otherLanes.some(other => listDependents([submission], other).length > 0);

  const batch: Submission[] = [];
  let byteCount = 0;
  while (batch.length < MAX_BATCH_REQUESTS) {
    const submission = findNextSubmission(lane);
    if (!submission || isBlocked(submission)) break;
    byteCount += countRequestBytes(submission);
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTES) break;
    batch.push(submission);
    lane.splice(lane.indexOf(submission), 1);
  }
  return batch;
}
