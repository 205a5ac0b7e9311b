// A refusal rolls its key back, so a duplicate that the network delayed could still be applied
// after the user was shown the refusal. A caller prevents that with FINAL_REFUSAL_PREFERENCE.
import { isRefusal } from "@trailmuster/contract/errors";
import { idSchema } from "@trailmuster/contract/primitives";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { insertOrFindKey } from "./repository";

const newRecordSchema = z.object({ id: idSchema });

function getNewRecordIds(body: unknown): string[] {
  const { data: record } = newRecordSchema.safeParse(body);
  return record ? [record.id] : [];
}

/** Call it after the sign-in hook is added and before the routes are. */
export function storeFinalRefusals(app: FastifyInstance, { db, clock }: AppContext): void {
  app.addHook("onRoute", route => {
    const { handler } = route;
    route.handler = async function storeRefusal(request, reply) {
      try {
        return await handler.call(this, request, reply);
      } catch (error) {
        const { userId, idempotency } = request.caller;
        if (!idempotency?.isRefusalFinal || !isRefusal(error)) throw error;
        const existingRow = await insertOrFindKey(db, {
          userId,
          ...idempotency,
          recordIds: getNewRecordIds(request.body),
          refusal: { status: error.status, code: error.code, message: error.message },
          createdAt: toInstant(clock.now()),
        });
        // A duplicate may have been applied since the rollback. This request is then its repeat.
        if (existingRow?.refusal === null) return handler.call(this, request, reply);
        throw error;
      }
    };
  });
}
