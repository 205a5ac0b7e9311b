import * as z from "zod";
import { chatActions } from "./actions/chat";
import { costActions } from "./actions/costs";
import type { ActionDefinition, ActionTextContext } from "./actions/definition";
import { fileActions } from "./actions/files";
import { gearActions } from "./actions/gear";
import { lotteryActions } from "./actions/lottery";
import { memberActions } from "./actions/members";
import { planActions } from "./actions/plan";
import { safetyActions } from "./actions/safety";
import { textActions } from "./actions/text";
import { tripActions } from "./actions/trip";
import { truncateText } from "./text";

const DEFINITIONS = [
  ...tripActions,
  ...memberActions,
  ...lotteryActions,
  ...chatActions,
  ...textActions,
  ...costActions,
  ...gearActions,
  ...fileActions,
  ...safetyActions,
  ...planActions,
];
type ActionSchema = (typeof DEFINITIONS)[number]["schema"];

export const actionSchema = z.discriminatedUnion(
  "type",
  DEFINITIONS.map(({ schema }) => schema) as [ActionSchema, ...ActionSchema[]],
);
export type ActivityAction = z.infer<typeof actionSchema>;

export function getActionDefinition({ type }: ActivityAction): ActionDefinition<ActivityAction> {
  return DEFINITIONS.find(
    definition => definition.type === type,
  ) as ActionDefinition<ActivityAction>;
}

/**
 * Returns the action's sentence, followed by what it did to the reader and their guests, `ownIds`.
 * To fit `maxLength`, it omits the details, then the effects, and then truncates the rest.
 */
export function describeAction(
  action: ActivityAction,
  context: ActionTextContext,
  { ownIds, maxLength = Infinity }: { ownIds: readonly string[]; maxLength?: number },
): string {
  const { describe, summarize = describe, describeEffect } = getActionDefinition(action);
  const effects = ownIds.flatMap(memberId => describeEffect?.(action, memberId, context) ?? []);
  const effectText = effects.length > 0 ? ` (${effects.join("; ")})` : "";
  const summary = summarize(action, context);
  const sentences = [describe(action, context) + effectText, summary + effectText];
  return sentences.find(({ length }) => length <= maxLength) ?? truncateText(summary, maxLength);
}

/** One row of a trip's history: who did what. */
export const activitySchema = z.object({
  id: z.string(),
  tripId: z.string(),
  actorId: z.string(),
  /** The row's first stamp, which orders it among the messages too. */
  createdAt: z.string(),
  /** A device reads a later release's action as null, so that the page still counts as full. */
  action: actionSchema.nullable().catch(null),
});
export type Activity = z.infer<typeof activitySchema>;

/** `memberIds` are one person's own member id and their guests' ids. */
export function isAddressedTo(
  { actorId, action }: Pick<Activity, "actorId" | "action">,
  memberIds: readonly string[],
): boolean {
  if (!action) return false;
  const { listAffectedIds, isActorTold } = getActionDefinition(action);
  if (memberIds.includes(actorId) && !isActorTold) return false;
  return listAffectedIds(action).some(id => memberIds.includes(id));
}
