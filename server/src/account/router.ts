import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { idSchema } from "@trailmuster/contract/primitives";
import { profilePatchSchema } from "@trailmuster/contract/profiles";
import * as z from "zod";
import type { Router } from "../core/router";
import { getProfile } from "../profiles/service";
import { buildDataExport } from "./dataExport";
import { deleteAccount } from "./deletion";
import { editProfile, getAvatarJpeg, removeAvatar, setAvatar } from "./service";

const avatarParamsSchema = z.object({ avatarId: idSchema });
const avatarBodySchema = z.instanceof(Buffer, { error: "Send the photo's bytes as the body." });

// An image element cannot send a bearer token, so the unguessable id is the credential.
export const publicAccountRouter: Router = async (app, { context }) => {
  app.get(
    "/avatars/:avatarId",
    { schema: { params: avatarParamsSchema } },
    async ({ params }, reply) => {
      const jpeg = await getAvatarJpeg(context, params.avatarId);
      return reply
        .type("image/jpeg")
        .header("cache-control", "private, max-age=31536000, immutable")
        .send(jpeg);
    },
  );
};

export const accountRouter: Router = async (app, { context }) => {
  app.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    { parseAs: "buffer" },
    (_request, bytes, done) => done(null, bytes),
  );

  app.get("/me", ({ caller }) => getProfile(context, caller.userId));

  app.patch("/me", { schema: { body: profilePatchSchema } }, ({ caller, body }) =>
    editProfile(context, caller, body),
  );

  app.delete("/me", async ({ caller }, reply) => {
    await deleteAccount(context, caller.userId);
    return reply.code(204).send();
  });

  app.get("/me/export", { config: { concurrency: 1 } }, ({ caller }) =>
    buildDataExport(context, caller.userId),
  );

  app.put(
    "/me/avatar",
    {
      config: { concurrency: 1 },
      bodyLimit: BYTE_LIMITS.avatar,
      schema: { body: avatarBodySchema },
    },
    ({ caller, body }) => setAvatar(context, caller, body),
  );

  app.delete("/me/avatar", ({ caller }) => removeAvatar(context, caller));
};
