import {
  dateOptionPatchSchema,
  dateVoteFieldsSchema,
  newDateOptionSchema,
} from "@trailmuster/contract/datePolls";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { editDateOption, proposeDates, removeDateOption, saveDateVote } from "./service";

const optionParamsSchema = tripParamsSchema.extend({ optionId: idSchema });

export const datePollsRouter: Router = async (app, { context }) => {
  app.post(
    "/trips/:tripId/date-options",
    { schema: { params: tripParamsSchema, body: newDateOptionSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await proposeDates(context, caller, params.tripId, body)),
  );

  app.patch(
    "/trips/:tripId/date-options/:optionId",
    { schema: { params: optionParamsSchema, body: dateOptionPatchSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await editDateOption(context, caller, params, body)),
  );

  app.delete(
    "/trips/:tripId/date-options/:optionId",
    { schema: { params: optionParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await removeDateOption(context, caller, params)),
  );

  app.put(
    "/trips/:tripId/date-options/:optionId/vote",
    { schema: { params: optionParamsSchema, body: dateVoteFieldsSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await saveDateVote(context, caller, params, body.answer)),
  );
};
