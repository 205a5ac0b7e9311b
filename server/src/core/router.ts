import { permitIdSchema } from "@trailmuster/contract/permitId";
import { idSchema } from "@trailmuster/contract/primitives";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import * as z from "zod";
import type { AppContext } from "./context";

export type Router = FastifyPluginAsyncZod<{ context: AppContext }>;

export const tripParamsSchema = z.object({ tripId: idSchema });
export const permitParamsSchema = z.object({ permitId: permitIdSchema });
export const tripPermitParamsSchema = tripParamsSchema.extend(permitParamsSchema.shape);
