import * as z from "zod";

export interface ActionTextContext {
  /** Who did it: a name, or "You" for the reader. */
  actorName: string;
  /** Returns "you" for the reader. */
  getName(memberId: string): string;
  nowMs: number;
}

/** One type of row in a trip's activity. The app and the server's mail both read it. */
export interface ActionDefinition<Action> {
  /** Returns a sentence without its full stop, such as "Dana removed Ben". */
  describe(action: Action, context: ActionTextContext): string;
  /** Returns a shorter sentence than `describe`, for where the details do not fit. */
  summarize?(action: Action, context: ActionTextContext): string;
  /** Returns what it did to one member, such as "your part is $30.00". */
  describeEffect?(action: Action, memberId: string, context: ActionTextContext): string | undefined;
  /** The members who are told, because it gave them something or changed something of theirs. */
  listAffectedIds(action: Action): string[];
  /** True if it changes the trip for the whole crew, so that Chat shows it between the messages. */
  isQuietLine?: boolean;
  /** True if an affected actor is told too, because they did not intend the effect. */
  isActorTold?: boolean;
  /** Text that the row displays and offers to copy, or "" if there is none. */
  getCopyableText?(action: Action): string;
}

/** In `fields`, people are member ids, so that a new name or a deleted account rewrites no row. */
export function defineAction<Type extends string, Shape extends z.ZodRawShape>(
  definition: { type: Type; fields: Shape } & ActionDefinition<z.infer<z.ZodObject<Shape>>>,
): typeof definition & { schema: z.ZodObject<Shape & { type: z.ZodLiteral<Type> }> } {
  const { type, fields } = definition;
  return { ...definition, schema: z.object({ ...fields, type: z.literal(type) }) };
}
