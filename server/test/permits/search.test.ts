import { getLotteryStatus } from "@trailmuster/contract/lottery";
import { permitDetailSchema, permitSearchResultSchema } from "@trailmuster/contract/permits";
import { beforeAll, describe, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();
let user: TestUser;

beforeAll(async () => {
  user = await server.createUser();
});

async function searchPermits(q: string, state = "") {
  const { body } = await user.get(`/permits?${new URLSearchParams({ q, state })}`);
  return permitSearchResultSchema.parse(body).items;
}

async function searchNames(q: string, state = "") {
  return (await searchPermits(q, state)).map(permit => permit.name);
}

describe("GET /permits", () => {
  test.each([
    "mt whitney",
    "Mount Whitney",
    "  MT. WHITNEY  ",
    "whitney lottery permit",
    "whitn",
    "whitny",
    "Whítney",
    "Inyo National Forest",
    "lone pine",
    "whitney ca",
    "Mt. Whitney\nhttps://www.recreation.gov/permits/445860",
    "Mt. Whitneyhttps://www.recreation.gov/permits/445860",
    "445860",
    "fac-445860-445860",
    "https://www.recreation.gov/permits/445860/registration/detailed-availability?date=2027-07-01",
  ])("finds only Mt. Whitney for %j", async q => {
    expect(await searchNames(q)).toEqual(["Mt. Whitney"]);
  });

  test.each([
    ["enchantmnts", "Enchantment Permit Area"],
    ["the enchantments", "Enchantment Permit Area"],
    ["mt saint helens", "Mount St. Helens Climbing Permit"],
    ["mt ranier", "Mount Rainier Wilderness Permits"],
    ["hell’s canyon", "Hells Canyon - Snake River (4 Rivers)"],
    ["gates of lodore", "Dinosaur Green And Yampa River Permits"],
    ["john muir trail", "Yosemite National Park Wilderness Permits"],
    ["wonderland trail", "Mount Rainier Wilderness Permits"],
    ["halfdome", "Half Dome Permits"],
    ["glacier np", "Glacier Wilderness Permits"],
  ])("finds %j", async (q, expectedName) => {
    expect(await searchNames(q)).toEqual([expectedName]);
  });

  test("ranks the permit that people call the Main Salmon above the powerboat permit", async () => {
    expect(await searchNames("main salmon river")).toEqual([
      "Salmon River (4 Rivers)",
      "Main Salmon River (Powerboat)",
    ]);
  });

  test.each([
    ["four rivers", "(4 Rivers)", 4],
    ["wave az", "(The Wave)", 2],
  ])("finds every permit for %j", async (q, namePart, expectedCount) => {
    expect(await searchNames(q)).toEqual(
      Array(expectedCount).fill(expect.stringContaining(namePart)),
    );
  });

  test("ranks a match in the name above a match in the park", async () => {
    expect(await searchNames("yosemite")).toEqual([
      "Yosemite National Park Wilderness Permits",
      "Half Dome Permits",
    ]);
  });

  test.each(["everest", "999999", "富士山", "'; drop table permits; --"])(
    "finds nothing for %j",
    async q => {
      expect(await searchNames(q)).toEqual([]);
    },
  );

  test("lists every permit for an empty query, open lotteries first", async () => {
    const permits = await searchPermits("");
    const kinds = permits
      // The daily lottery could open or close between the request and this line.
      .filter(permit => permit.facilityId !== "4251909")
      .map(permit => getLotteryStatus(permit.windows, Date.now()).kind);
    expect(permits).toHaveLength(25);
    expect(kinds.filter((kind, index) => kind !== kinds[index - 1])).toEqual([
      "open",
      "upcoming",
      "closed",
      "none",
    ]);
  });

  test("filters by state", async () => {
    expect(await searchNames("desolation", "ut")).toEqual(["Desolation Gray - Green River Permit"]);
  });

  test("finds a permit by id in any state", async () => {
    expect(await searchNames("445860", "UT")).toEqual(["Mt. Whitney"]);
  });

  test.each(["state=Utah", "q=%00", "q=a&q=b", `q=${"a".repeat(201)}`])(
    "answers 400 to invalid query %#",
    async query => {
      expect((await user.get(`/permits?${query}`)).status).toBe(400);
    },
  );
});

describe("GET /permits/:permitId", () => {
  test("returns the detail, with photos and their credits", async () => {
    const detail = permitDetailSchema.parse((await user.get("/permits/FAC-445860-445860")).body);
    expect(detail).toMatchObject({
      facilityId: "445860",
      facilityName: "Inyo National Forest",
      state: "CA",
      bookingUrl: "https://www.recreation.gov/permits/445860",
      stale: false,
    });
    expect(detail.photoUrls).toHaveLength(5);
    expect(Object.keys(detail.photoCredits)).toEqual(detail.photoUrls);
  });

  test.each(["445860", "445860-445860", "fac-445860-445860", "FAC-445860-89"])(
    "normalizes the id %s",
    async id => {
      expect((await user.get(`/permits/${id}`)).body.id).toBe("FAC-445860-445860");
    },
  );

  test.each([
    ["/permits/FAC-234567-89", 404],
    ["/permits/FAC-234567-89/lottery", 404],
    ["/permits/not%20an%20id", 400],
    ["/permits/%00/lottery", 400],
  ])("answers %s with %i", async (path, status) => {
    expect((await user.get(path)).status).toBe(status);
  });
});

test.each(["/permits", "/permits/445860", "/permits/445860/lottery"])(
  "%s requires a session",
  async path => {
    expect((await server.signedOut.get(path)).status).toBe(401);
  },
);
