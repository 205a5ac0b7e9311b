import { newWatchSchema, watchPatchSchema } from "@trailmuster/contract/watch";
import { permitParamsSchema, type Router } from "../core/router";
import { editWatch, listWatchItems, unwatchPermit, watchPermit } from "./service";

export const watchRouter: Router = async (app, { context }) => {
  app.get("/watch", async ({ caller }) => ({
    items: await listWatchItems(context, caller.userId),
  }));

  app.post("/watch", { schema: { body: newWatchSchema } }, async ({ caller, body }, reply) => {
    const item = await watchPermit(context, caller, body);
    return reply.code(item ? 201 : 204).send(item);
  });

  app.patch(
    "/watch/:permitId",
    { schema: { params: permitParamsSchema, body: watchPatchSchema } },
    async ({ caller, params, body }, reply) => {
      const item = await editWatch(context, caller, params.permitId, body);
      return reply.code(item ? 200 : 204).send(item);
    },
  );

  app.delete(
    "/watch/:permitId",
    { schema: { params: permitParamsSchema } },
    async ({ caller, params }, reply) => {
      await unwatchPermit(context, caller, params.permitId);
      return reply.code(204).send();
    },
  );
};
