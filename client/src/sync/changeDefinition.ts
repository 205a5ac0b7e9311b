import type { Actor } from "@trailmuster/contract/members";
import type { Profile } from "@trailmuster/contract/profiles";
import * as z from "zod";
import type { IconData } from "@/core/iconData";
import type { HttpRequest } from "@/services/api/transport";
import type { SavedPermits } from "./permits/savedPermits";
import type { TripSnapshot } from "./trips/snapshot";
import type { TripView } from "./views";

export interface OptimisticInputs {
  profile: Pick<Profile, "id" | "displayName" | "avatarUrl">;
  permits: SavedPermits;
}

export interface ChangeContext extends OptimisticInputs {
  actor: Actor;
  /** The device's time of the change, which stands for the server's. */
  changedAt: string;
  isAccepted: boolean;
}

/** All that the app knows of one type of change. */
export interface ChangeDefinition<Change> {
  icon: IconData;
  buildRequest(change: Change): HttpRequest<unknown>;
  /** A trip's chat changes keep their own order, and overtake its other changes. */
  lane?: "chat";
  /** If the trip's socket is open, the request's `data` is sent there as a frame of this type. */
  socketFrameType?: "message.send";
  /** The ids of the records that the change alters. They are marked as waiting. */
  getSubjectIds(change: Change): string[];
  /** The ids that it creates. Later changes that need one are discarded or refused with it. */
  getCreatedIds?(change: Change): string[];
  /** The ids of what it needs besides its trip and its subjects, such as a guest that it names. */
  getRequiredIds?(change: Change): (string | null | undefined)[];
  /** Read when the change is made, so that it can be described after its record is gone. */
  getSubjectName?(
    change: Change,
    sources: { view: TripView | undefined; permits: SavedPermits },
  ): string | undefined;
  /** Returns what the user did, such as "Claim Stove". */
  describe(change: Change, subjectName: string): string;
  /** What the user typed, which they can copy if the change does not go through. */
  listTypedText(change: Change): (string | undefined)[];
  /** The optimistic rule of a change to the user's profile. */
  applyToProfile?(profile: Profile, change: Change): Profile;
}

export interface TripChangeDefinition<Change> extends ChangeDefinition<Change> {
  /**
   * The optimistic rule. If it throws an ApiError, the change is not displayed. An event can arrive
   * before its change's reply, so it must alter nothing in a snapshot that includes the change.
   */
  apply(snapshot: TripSnapshot, change: Change, context: ChangeContext): TripSnapshot;
  /** Returns what the user can send in place of the refused `change`, and its button's label. */
  buildRetry?(change: Change, view: TripView): { label: string; change: Change } | undefined;
}

type TripShape<Shape> = Shape & { tripId: z.ZodString };

interface ChangeFormat<Type extends string, Shape extends z.ZodRawShape> {
  type: Type;
  /** Part of the storage format: a new field needs a default. */
  fields: Shape;
}

type WithSchema<Definition, Type extends string, Shape extends z.ZodRawShape> = Definition & {
  schema: z.ZodObject<Shape & { type: z.ZodLiteral<Type> }>;
};

export function defineTripChange<Type extends string, Shape extends z.ZodRawShape>(
  definition: ChangeFormat<Type, Shape> &
    TripChangeDefinition<z.infer<z.ZodObject<TripShape<Shape>>>>,
): WithSchema<typeof definition, Type, TripShape<Shape>> {
  const { type, fields } = definition;
  return {
    ...definition,
    schema: z.object({ ...fields, type: z.literal(type), tripId: z.string() }),
  };
}

/** A change to the user's own records. Those with the same `queueId` are sent in order. */
export function defineAccountChange<Type extends string, Shape extends z.ZodRawShape>(
  definition: ChangeFormat<Type, Shape> &
    ChangeDefinition<z.infer<z.ZodObject<Shape>>> & { queueId: string },
): WithSchema<typeof definition, Type, Shape> {
  const { type, fields } = definition;
  return { ...definition, schema: z.object({ ...fields, type: z.literal(type) }) };
}
