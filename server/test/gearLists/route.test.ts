import { beforeEach, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";

const MAX_FILE_BYTES = 1024 * 1024;

const server = useSharedServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

function postList(content: string | Uint8Array, query = "") {
  return user.post(`/gear-lists/preview${query}`, Buffer.from(content), {
    "content-type": "application/octet-stream",
  });
}

test("asks for the unit when the list names none", async () => {
  const { body } = await postList("Item,Weight\nTent,2");
  expect(body).toMatchObject({ needsUnit: true, items: [{ name: "Tent", weightGrams: null }] });
});

test("applies the query's unit only to weights without one", async () => {
  const { body } = await postList("Item,Weight\nTent,2\nStake,9 g", "?unit=kg");
  expect(body).toMatchObject({
    needsUnit: false,
    items: [{ weightGrams: 2000 }, { weightGrams: 9 }],
  });
});

test("reads the columns that the query chooses", async () => {
  const { body } = await postList("Zelt;rot;2\nTopf;blau;1", "?columns=name,,quantity");
  expect(body).toMatchObject({
    columns: [{ field: "name" }, { field: null }, { field: "quantity" }],
    items: [{ name: "Zelt", quantity: 2, broughtBy: null }, { name: "Topf" }],
  });
});

test("refuses a column field that does not exist", async () => {
  expect(await postList("Tent,2", "?columns=name,price")).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("one of name, category") },
  });
});

test("accepts 1,000 items under a title and a header", async () => {
  const { body } = await postList(`Our list\nItem,Qty\n${"Tent,1\n".repeat(1000)}`);
  expect(body.items).toHaveLength(1000);
});

test.each([
  ["an empty file", "", 400, "no items"],
  ["a damaged workbook", "PK\u0003\u0004\0\0", 400, "Save it as “CSV UTF-8”"],
  ["Latin-1 text", Buffer.from("Löffel", "latin1"), 400, "isn't UTF-8"],
  ["1,001 items", "Tent\n".repeat(1001), 413, "more than 1,000 rows"],
  ["a very long line", `Tent\n${"a".repeat(10_001)}`, 413, "Line 2 is longer"],
  ["a file over 1 MB", "a".repeat(MAX_FILE_BYTES + 1), 413, "larger than 1 MB"],
])("names the cause of refusing %s", async (_label, content, status, cause) => {
  expect(await postList(content)).toMatchObject({
    status,
    body: { message: expect.stringContaining(cause) },
  });
});

test("refuses a user's 61st preview in ten minutes", async () => {
  const responses = await Promise.all(Array.from({ length: 60 }, () => postList("Tent")));

  const refusal = await postList("Tent");

  expect(responses.map(response => response.status)).toEqual(Array(60).fill(200));
  expect(refusal).toMatchObject({ status: 429, body: { code: "rate_limited" } });
});
