import * as z from "zod";
import { KIND_NAMES, KINDS, type KindDefinition, type KindName, type RecordOf } from "./kinds";
import { stampSchema } from "./primitives";
import { type Trip, tripSchema } from "./trips";

/** `previous` is the stamp that the reader must hold before this event. Another reveals a gap. */
const stampsSchema = z.object({ stamp: stampSchema, previous: stampSchema });

type RecordEvent<Name extends KindName, Kind extends KindDefinition = (typeof KINDS)[Name]> = {
  type: Kind extends { deletionEvent: infer Type } ? Kind["event"] | Type : Kind["event"];
} & Record<Kind["field"], RecordOf<Name>>;

export type EventPayload =
  | { type: "trip.changed"; trip: Trip }
  | { [Name in KindName]: RecordEvent<Name> }[KindName]
  /** What a device makes of a later release's event. It only advances the cursor. */
  | { type: "unknown" };

export type TripEvent = EventPayload & z.infer<typeof stampsSchema>;

const KIND_NAMES_BY_EVENT_TYPE = new Map(
  KIND_NAMES.flatMap(name => {
    const { event, deletionEvent = event }: KindDefinition = KINDS[name];
    return [event, deletionEvent].map(type => [type, name] as const);
  }),
);

export function buildEventPayload(
  name: KindName,
  record: object,
  isDeleted: boolean,
): EventPayload {
  const { event, deletionEvent = event, field }: KindDefinition = KINDS[name];
  return { type: isDeleted ? deletionEvent : event, [field]: record } as EventPayload;
}

/** Returns undefined for the trip's own event and for an unknown one. */
export function readEventRecord(
  event: EventPayload,
): { name: KindName; record: RecordOf<KindName> } | undefined {
  const name = KIND_NAMES_BY_EVENT_TYPE.get(event.type);
  return name && { name, record: Reflect.get(event, KINDS[name].field) };
}

function createEventSchema(baseSchema: z.ZodObject): z.ZodType {
  const knownSchema = z.discriminatedUnion("type", [
    baseSchema.extend({ type: z.literal("trip.changed"), trip: tripSchema }),
    ...[...KIND_NAMES_BY_EVENT_TYPE].map(([type, name]) =>
      baseSchema.extend({ type: z.literal(type), [KINDS[name].field]: KINDS[name].schema }),
    ),
  ]);
  const unknownSchema = baseSchema.extend({
    type: z
      .string()
      .refine(type => type !== "trip.changed" && !KIND_NAMES_BY_EVENT_TYPE.has(type))
      .transform(() => "unknown"),
  });
  return z.union([knownSchema, unknownSchema]);
}

export const tripEventSchema = createEventSchema(stampsSchema) as z.ZodType<TripEvent>;

export const tripChangesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, "since must be a stamp.")
    .transform(Number)
    .optional(),
});

export const tripChangesSchema = z.object({
  events: z.array(tripEventSchema),
  /** The `since` of the next request. */
  stamp: stampSchema,
  more: z.boolean(),
  /** True if the trip never had the stamp `since`, as after its database was restored. */
  diverged: z.boolean().optional(),
});
export type TripChanges = z.infer<typeof tripChangesSchema>;

/** Where a first fetch in pages stands. Only the server reads its parts. */
export interface SnapshotCursor {
  /** The trip's stamp when the fetch began. */
  startStamp: number;
  /** The stamp of the last record sent. */
  afterStamp: number;
  /** The trip's stamp when the previous page was read. */
  readStamp: number;
}

export function formatSnapshotCursor(cursor: SnapshotCursor): string {
  return `${cursor.startStamp}.${cursor.afterStamp}.${cursor.readStamp}`;
}

function parseSnapshotCursor(text: string): SnapshotCursor {
  const [startStamp = 0, afterStamp = 0, readStamp = 0] = text.split(".").map(Number);
  return { startStamp, afterStamp, readStamp };
}

export const snapshotQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}(\.\d{1,15}){2}$/, "cursor must come from the previous page.")
    .transform(parseSnapshotCursor)
    .optional(),
});

export const snapshotPageSchema = z.object({
  /** A record replaces its version from an earlier page. */
  events: z.array(createEventSchema(z.object({})) as z.ZodType<EventPayload>),
  /** On the last page, the stamp of the whole result. */
  stamp: stampSchema,
  /** The `cursor` of the next request, or null on the last page. */
  cursor: z.string().nullable(),
  remainingPageCount: z.int(),
  /** True if the earlier pages predate a database restore. */
  diverged: z.boolean().optional(),
});
export type SnapshotPage = z.infer<typeof snapshotPageSchema>;
