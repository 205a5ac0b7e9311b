import type * as z from "zod";
import { getDefinition, getQueueId, getSubjectIds } from "../changes";
import type { submissionSchema } from "./submissionSchema";

export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionState = Submission["state"];

/** Returns what the user did, such as "Claim Stove". */
export function describeSubmission({ change, labels }: Submission): string {
  return getDefinition(change).describe(change, labels.subjectName);
}

export function isUnanswered({ state }: Submission): boolean {
  return state.status !== "accepted" && state.status !== "refused";
}

/** True if `submission` is to be displayed on top of confirmed state that has `confirmedStamp`. */
export function isOptimistic(submission: Submission, confirmedStamp: number): boolean {
  return submission.state.status === "accepted"
    ? submission.state.stamp > confirmedStamp
    : isUnanswered(submission);
}

/** True while the server may not know the trip, so that its 404 would mean nothing. */
export function isAwaitingCreation(submissions: readonly Submission[], tripId: string): boolean {
  return submissions.some(
    submission =>
      submission.change.type === "trip.create" &&
      submission.change.tripId === tripId &&
      isUnanswered(submission),
  );
}

/** Returns the ids of the records that the `submissions` of one queue alter. */
export function listSubjectIds(submissions: readonly Submission[], queueId: string): string[] {
  return submissions
    .filter(({ change }) => getQueueId(change) === queueId)
    .flatMap(({ change }) => getSubjectIds(change));
}

export interface AcceptedStamp {
  /** The submission's id. */
  id: string;
  stamp: number;
}

export function listAcceptedStamps(
  submissions: readonly Submission[],
  queueId: string,
): AcceptedStamp[] {
  return submissions.flatMap(({ id, change, state }) =>
    getQueueId(change) === queueId && state.status === "accepted" ? { id, stamp: state.stamp } : [],
  );
}

/** The watchlist and the profile have no stamp. A later response includes these submissions' changes. */
export function listAcceptedSubmissionIds(
  submissions: readonly Submission[],
  queueId: string,
): string[] {
  return listAcceptedStamps(submissions, queueId).map(({ id }) => id);
}

/** Two browser tabs can take the same `sequence`, and the id gives both the same order. */
export function compareSubmissions(a: Submission, b: Submission): number {
  return a.sequence - b.sequence || (a.id < b.id ? -1 : 1);
}
