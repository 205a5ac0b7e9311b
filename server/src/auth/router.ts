import {
  codeRequestSchema,
  credentialsSchema,
  passwordChangeSchema,
} from "@trailmuster/contract/auth";
import { getClientNetwork } from "../core/clientNetwork";
import type { Router } from "../core/router";
import { getBearerToken } from "./authenticate";
import { sendCode } from "./codes";
import { getRequester } from "./requester";
import { setPassword, signIn, signOut } from "./service";
import { getSessionStatus } from "./sessions";

export const publicAuthRouter: Router = async (app, { context }) => {
  app.post("/auth/start", { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await sendCode(context, request.body, getClientNetwork(request));
    return reply.code(204).send();
  });

  app.post("/auth/verify", { schema: { body: credentialsSchema } }, request =>
    signIn(context, request.body, getRequester(request)),
  );

  app.get("/auth/session", async request => ({
    status: await getSessionStatus(context, getBearerToken(request) ?? ""),
  }));
};

export const authRouter: Router = async (app, { context }) => {
  app.post("/auth/sign-out", async ({ caller }, reply) => {
    await signOut(context, caller);
    return reply.code(204).send();
  });

  app.put("/me/password", { schema: { body: passwordChangeSchema } }, request =>
    setPassword(context, request.caller, request.body, getRequester(request)),
  );
};
