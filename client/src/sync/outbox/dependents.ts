import { type Change, getDefinition, getQueueId, getSubjectIds } from "../changes";
import { compareSubmissions, isUnanswered, type Submission } from "./submission";

function listCreatedIds(change: Change): string[] {
  return getDefinition(change).getCreatedIds?.(change) ?? [];
}

function listRequiredIds(change: Change): string[] {
  const createdIds = new Set(listCreatedIds(change));
  const declaredIds = getDefinition(change).getRequiredIds?.(change) ?? [];
  return [getQueueId(change), ...getSubjectIds(change), ...declaredIds]
    .flatMap(id => id ?? [])
    .filter(id => !createdIds.has(id));
}

/** Returns the later, unanswered submissions that need what `root` creates, directly or not. */
export function listDependents(outbox: readonly Submission[], root: Submission): Submission[] {
  const missingIds = new Set(listCreatedIds(root.change));
  const laterSubmissions = outbox.filter(
    submission =>
      isUnanswered(submission) &&
      submission.id !== root.id &&
      compareSubmissions(submission, root) > 0 &&
      getQueueId(submission.change) === getQueueId(root.change),
  );
  const dependents: Submission[] = [];
  for (const submission of laterSubmissions) {
    const isDependent = listRequiredIds(submission.change).some(id => missingIds.has(id));
    if (isDependent) dependents.push(submission);
    for (const id of listCreatedIds(submission.change)) {
      if (isDependent) missingIds.add(id);
      else missingIds.delete(id);
    }
  }
  return dependents;
}
