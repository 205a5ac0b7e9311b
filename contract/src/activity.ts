import * as z from "zod";
import type { ActionDefinition } from "./actions/definition";
import { memberActions } from "./actions/members";
import { textActions } from "./actions/text";
import { tripActions } from "./actions/trip";

const DEFINITIONS = [...tripActions, ...memberActions, ...textActions];
type ActionSchema = (typeof DEFINITIONS)[number]["schema"];

const actionSchema = z.discriminatedUnion(
  "type",
  DEFINITIONS.map(({ schema }) => schema) as [ActionSchema, ...ActionSchema[]],
);
export type ActivityAction = z.infer<typeof actionSchema>;

export function getActionDefinition({ type }: ActivityAction): ActionDefinition<ActivityAction> {
  return DEFINITIONS.find(
    definition => definition.type === type,
  ) as ActionDefinition<ActivityAction>;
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
