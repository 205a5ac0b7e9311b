import {
  expensePatchSchema,
  newExpenseSchema,
  newPaymentSchema,
  paymentPatchSchema,
} from "@trailmuster/contract/costs";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner } from "../tripCore/reply";
import { addExpense, deleteExpense, editExpense } from "./expenseService";
import { addPayment, deletePayment, editPayment } from "./paymentService";
import { getBalances, listCostHistory } from "./service";

const expenseParamsSchema = tripParamsSchema.extend({ expenseId: idSchema });
const paymentParamsSchema = tripParamsSchema.extend({ paymentId: idSchema });
const costParamsSchema = tripParamsSchema.extend({ costId: idSchema });

export const costsRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.get(
    "/trips/:tripId/balances",
    { schema: { params: tripParamsSchema } },
    ({ caller, params }) => getBalances(context, caller, params.tripId),
  );

  app.get(
    "/trips/:tripId/costs/:costId/history",
    { schema: { params: costParamsSchema } },
    async ({ caller, params }) => ({
      items: await listCostHistory(context, caller, params.tripId, params.costId),
    }),
  );

  app.post(
    "/trips/:tripId/expenses",
    { schema: { params: tripParamsSchema, body: newExpenseSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => addExpense(write, body)),
  );

  app.patch(
    "/trips/:tripId/expenses/:expenseId",
    { schema: { params: expenseParamsSchema, body: expensePatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editExpense(write, params.expenseId, body)),
  );

  app.delete(
    "/trips/:tripId/expenses/:expenseId",
    { schema: { params: expenseParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deleteExpense(write, params.expenseId)),
  );

  app.post(
    "/trips/:tripId/payments",
    { schema: { params: tripParamsSchema, body: newPaymentSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => addPayment(write, body)),
  );

  app.patch(
    "/trips/:tripId/payments/:paymentId",
    { schema: { params: paymentParamsSchema, body: paymentPatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editPayment(write, params.paymentId, body)),
  );

  app.delete(
    "/trips/:tripId/payments/:paymentId",
    { schema: { params: paymentParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deletePayment(write, params.paymentId)),
  );
};
