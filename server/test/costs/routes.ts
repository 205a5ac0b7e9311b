import { randomUUID } from "node:crypto";
import type { TripRoute } from "../trips/tripRoutes";
import { addCost, buildEqualSplit, buildExpense, buildPayment } from "./costs";

const createRecords: TripRoute["createRecords"] = async ({ owner, organizer, tripPath }) => {
  const expense = buildExpense([owner.id, organizer.id]);
  const payment = buildPayment(organizer.id, owner.id);
  await addCost(owner, tripPath, expense);
  await addCost(owner, tripPath, payment);
  return {
    expenseId: expense.id,
    paymentId: payment.id,
    costId: expense.id,
    newCostId: randomUUID(),
  };
};
const ownersRoute = { member: 403, organizer: 204, createRecords };

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/balances", member: 200, organizer: 200 },
  { route: "GET /trips/:tripId/costs/:costId/history", member: 200, organizer: 200, createRecords },
  {
    route: "POST /trips/:tripId/expenses",
    ...ownersRoute,
    member: 204,
    getBody: ({ owner, member, params }) =>
      buildExpense([owner.id, member.id], { id: params.newCostId, currency: "USD" }),
  },
  {
    route: "PATCH /trips/:tripId/expenses/:expenseId",
    ...ownersRoute,
    getBody: ({ member }) => ({ title: "Beer", amount: 1999, split: buildEqualSplit([member.id]) }),
  },
  { route: "DELETE /trips/:tripId/expenses/:expenseId", ...ownersRoute },
  {
    route: "POST /trips/:tripId/payments",
    ...ownersRoute,
    getBody: ({ owner, organizer, params }) =>
      buildPayment(owner.id, organizer.id, { id: params.newCostId, note: "Cash", isRepeat: false }),
  },
  {
    route: "PATCH /trips/:tripId/payments/:paymentId",
    ...ownersRoute,
    getBody: () => ({ amount: 2500, date: "2099-08-03", note: "Deposit" }),
  },
  { route: "DELETE /trips/:tripId/payments/:paymentId", ...ownersRoute },
];
