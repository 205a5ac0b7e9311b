import type * as z from "zod";
import { activitySchema } from "./activity";
import { expenseSchema, paymentSchema } from "./costs";
import { dateOptionSchema, dateVoteSchema } from "./datePolls";
import { tripFileSchema } from "./files";
import { gearItemSchema } from "./gear";
import { inviteSummarySchema } from "./invites";
import { COUNT_LIMITS } from "./limits";
import { lotteryEntrySchema } from "./lotteryEntries";
import { memberSchema } from "./members";
import { messageSchema, pinnedMessageSchema } from "./messages";
import { planItemSchema } from "./planItems";
import { safetySchema } from "./safety";
import { taskSchema } from "./tasks";
import { tripPermitSchema } from "./tripPermits";
import { vehicleSchema } from "./vehicles";

export interface KindDefinition {
  schema: z.ZodType<object>;
  /** The `type` of the event that carries a record. */
  event: string;
  /** Replaces `event` for a deleted record. */
  deletionEvent?: string;
  /** The event's field that holds the record. A new kind uses "record". */
  field: string;
}

/** Every kind of record that syncs as part of a trip, by the name of its collection. */
export const KINDS = {
  members: { schema: memberSchema, event: "member.changed", field: "member" },
  invites: { schema: inviteSummarySchema, event: "invite.changed", field: "invite" },
  gear: { schema: gearItemSchema, event: "gear.changed", field: "item" },
  messages: {
    schema: messageSchema,
    event: "message.new",
    deletionEvent: "message.deleted",
    field: "message",
  },
  pinnedMessages: { schema: pinnedMessageSchema, event: "pinnedMessage.changed", field: "record" },
  permits: { schema: tripPermitSchema, event: "permit.changed", field: "permit" },
  entries: { schema: lotteryEntrySchema, event: "entry.changed", field: "entry" },
  dateOptions: { schema: dateOptionSchema, event: "dateOption.changed", field: "record" },
  dateVotes: { schema: dateVoteSchema, event: "dateVote.changed", field: "record" },
  expenses: { schema: expenseSchema, event: "expense.changed", field: "record" },
  payments: { schema: paymentSchema, event: "payment.changed", field: "record" },
  planItems: { schema: planItemSchema, event: "planItem.changed", field: "record" },
  tasks: { schema: taskSchema, event: "task.changed", field: "record" },
  vehicles: { schema: vehicleSchema, event: "vehicle.changed", field: "record" },
  files: { schema: tripFileSchema, event: "file.changed", field: "record" },
  safety: { schema: safetySchema, event: "safety.changed", field: "record" },
  activity: { schema: activitySchema, event: "activity.changed", field: "record" },
} as const satisfies Record<string, KindDefinition>;

export type KindName = keyof typeof KINDS;
export type RecordOf<Name extends KindName> = z.infer<(typeof KINDS)[Name]["schema"]>;
export type Collections = { [Name in KindName]: RecordOf<Name>[] };

export const KIND_NAMES = Object.keys(KINDS) as KindName[];

/** The kinds that grow without a limit. A first fetch holds only their newest page. */
export const PAGE_SIZES = {
  messages: COUNT_LIMITS.messagesPerPage,
  activity: COUNT_LIMITS.activityPerPage,
} as const satisfies Partial<Record<KindName, number>>;

export type PagedKindName = keyof typeof PAGE_SIZES;

export function isPagedKind(name: KindName): name is PagedKindName {
  return name in PAGE_SIZES;
}

export const PAGED_KIND_NAMES = KIND_NAMES.filter(isPagedKind);

export function mapKinds<Value>(build: (name: KindName) => Value): Record<KindName, Value> {
  return Object.fromEntries(KIND_NAMES.map(name => [name, build(name)])) as Record<KindName, Value>;
}
