import {
  dateOptionPatchSchema,
  dateVoteFieldsSchema,
  newDateOptionSchema,
} from "@trailmuster/contract/datePolls";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner } from "../tripCore/reply";
import { editDateOption, proposeDates, removeDateOption, saveDateVote } from "./service";

const optionParamsSchema = tripParamsSchema.extend({ optionId: idSchema });

export const datePollsRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.post(
    "/trips/:tripId/date-options",
    { schema: { params: tripParamsSchema, body: newDateOptionSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => proposeDates(write, body)),
  );

  app.patch(
    "/trips/:tripId/date-options/:optionId",
    { schema: { params: optionParamsSchema, body: dateOptionPatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editDateOption(write, params.optionId, body)),
  );

  app.delete(
    "/trips/:tripId/date-options/:optionId",
    { schema: { params: optionParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => removeDateOption(write, params.optionId)),
  );

  app.put(
    "/trips/:tripId/date-options/:optionId/vote",
    { schema: { params: optionParamsSchema, body: dateVoteFieldsSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => saveDateVote(write, params.optionId, body.answer)),
  );
};
