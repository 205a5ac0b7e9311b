import Papa from "papaparse";
import { expect, test } from "vitest";
import { buildCostsCsv } from "@/screens/costs/costsCsv";
import { ANA, BEN, buildExpense, buildMember, buildSplit, IVY, MEMBERS } from "./costView";

function exportRows(costs, members = MEMBERS, currency = "USD") {
  return Papa.parse(buildCostsCsv(costs, members, currency), { header: true }).data;
}

test("a row holds what the cost did to each balance", () => {
  expect(exportRows([buildExpense()])).toMatchObject([
    { Ana: "60.00", Ben: "-30.00", Cass: "-30.00" },
  ]);
});

test("a payment moves its two people's columns", () => {
  const payment = {
    id: "payment",
    fromId: BEN,
    toId: ANA,
    amount: 1999,
    date: "2027-07-05",
    note: "",
  };
  expect(exportRows([payment])).toMatchObject([
    { Amount: "19.99", Ana: "-19.99", Ben: "19.99", Cass: "0.00" },
  ]);
});

test("a guest is in their host's column", () => {
  const members = [...MEMBERS, buildMember(IVY, "Ivy", { hostId: BEN })];
  const expense = buildExpense({ split: buildSplit("shares", { [BEN]: 1, [IVY]: 0.5 }) });
  expect(exportRows([expense], members)).toMatchObject([{ "Ben + Ivy": "-90.00" }]);
});

test("yen have no decimals", () => {
  expect(exportRows([buildExpense({ amount: 1200 })], MEMBERS, "JPY")).toMatchObject([
    { Amount: "1200", Ben: "-400" },
  ]);
});

test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)"])("the title and name %j stay text", text => {
  const members = [buildMember(ANA, text), ...MEMBERS.slice(1)];
  const escaped = `'${text}`;
  expect(exportRows([buildExpense({ title: text })], members)).toMatchObject([
    { Title: escaped, "Paid by": escaped, [escaped]: "60.00" },
  ]);
});
