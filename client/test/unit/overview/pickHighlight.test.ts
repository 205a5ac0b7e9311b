import { afterEach, describe, expect, test, vi } from "vitest";
import { pickHighlight } from "@/screens/overview/highlight/pickHighlight";
import { buildWindowEntry, MEMBERS } from "../permits/crewLottery";
import {
  buildItem,
  buildPlanItem,
  buildSources,
  buildTask,
  EXPENSE,
  PERMITS,
  TENTATIVE,
} from "./overviewRecords";

const JANUARY = "2027-01-10T12:00";
const LAST_WEEK = "2027-07-03T12:00";
const SAFETY = [{ dueOutAt: "2027-07-11T21:00:00.000Z", timeZone: "America/Boise" }];

/** `now` has no offset, so it is local time. */
function pickAt(now: string, fields = {}) {
  return pickHighlight(buildSources(fields), Date.parse(now));
}

function listActionLabels(highlight) {
  return highlight.actions.map(action => action.label);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("invite", () => {
  const members = MEMBERS.slice(0, 1);

  test("an organizer who is alone is asked to invite the crew", () => {
    expect(pickAt(JANUARY, { members, trip: TENTATIVE }).title).toBe("Invite your crew");
  });

  test("a trip created in its last week also starts with the invitation", () => {
    expect(pickAt(LAST_WEEK, { members }).stage).toBe("invite");
  });

  test("a solo trip with a gear list counts down in its last week", () => {
    expect(pickAt(LAST_WEEK, { members, gear: [buildItem()] }).stage).toBe("countdown");
  });
});

describe("dates", () => {
  test("a poll says how many have answered, and asks for the user's answer", () => {
    const highlight = pickAt(JANUARY, {
      trip: TENTATIVE,
      dateOptions: [{ id: "july", startDate: "2027-07-06", endDate: "2027-07-11" }],
      dateVotes: [{ optionId: "july", memberId: "Jonas", answer: "yes" }],
    });
    expect(highlight).toMatchObject({
      title: "Which dates work?",
      details: ["1 of 4 has answered"],
    });
    expect(listActionLabels(highlight)).toEqual(["Answer"]);
  });

  test("a trip is not underway within its tentative range", () => {
    expect(pickAt("2027-07-08T12:00", { trip: TENTATIVE }).stage).toBe("dates");
  });
});

describe("lottery", () => {
  const fields = { trip: TENTATIVE, permits: PERMITS, entries: [buildWindowEntry("Jonas")] };

  test("an open lottery comes before the date poll", () => {
    const highlight = pickAt("2027-02-13T12:00", fields);
    expect(highlight).toMatchObject({
      overline: "The lottery closes in 2 days",
      title: "1 application so far",
    });
  });

  test("an application is recorded in the grid, which has every permit", () => {
    expect(pickAt("2027-02-13T12:00", fields).actions).toEqual([
      { label: "Add my entry", destination: { screen: "LotteryEntries" } },
    ]);
  });

  test("a user who has applied is not asked again", () => {
    const highlight = pickAt("2027-02-13T12:00", {
      ...fields,
      entries: [buildWindowEntry("Maya")],
    });
    expect(listActionLabels(highlight)).toEqual(["See who applied"]);
  });

  test("a closed lottery gives the date of its results", () => {
    expect(pickAt("2027-02-17T12:00", fields)).toMatchObject({
      overline: "Results on Feb 20",
      title: "1 application in the draw",
    });
  });

  test("once results are out, an applicant is asked for theirs", () => {
    const entries = [buildWindowEntry("Maya"), buildWindowEntry("Jonas")];
    expect(pickAt("2027-02-21T12:00", { ...fields, entries })).toMatchObject({
      overline: "Results are out",
      title: "Did you win?",
      details: ["2 results still to record"],
    });
  });

  test("a user who lost sees that results are missing", () => {
    const entries = [buildWindowEntry("Maya", { status: "lost" }), buildWindowEntry("Jonas")];
    expect(pickAt("2027-02-21T12:00", { ...fields, entries }).title).toBe("No win so far");
  });

  test("a result that is never recorded leaves the card after two weeks", () => {
    expect(pickAt("2027-03-08T12:00", fields).stage).toBe("dates");
  });

  test("a crew that holds a permit is not asked to apply", () => {
    const entries = [buildWindowEntry("Jonas", { status: "accepted" })];
    expect(pickAt("2027-02-13T12:00", { permits: PERMITS, entries }).stage).toBe("countdown");
  });
});

describe("win", () => {
  function buildWin(entryFields = {}, holder = "Jonas") {
    const win = { status: "won", wonDate: "2027-07-06", ...entryFields };
    return { permits: PERMITS, entries: [buildWindowEntry(holder, win)] };
  }

  test("a win names its holder and its deadline", () => {
    expect(pickAt("2027-02-21T12:00", buildWin({ acceptBy: "2027-03-15" }))).toMatchObject({
      overline: "Accept by Mar 15",
      title: "Jonas won the Middle Fork for Jul 6",
    });
  });

  test("an accepted win stays until the trip has its dates", () => {
    const fields = buildWin({ status: "accepted" });
    expect(pickAt("2027-03-01T12:00", { ...fields, trip: TENTATIVE }).stage).toBe("win");
    expect(pickAt("2027-03-01T12:00", fields).stage).toBe("countdown");
  });

  test("in the last week, only a pending deadline keeps an unaccepted win on top", () => {
    expect(pickAt(LAST_WEEK, buildWin()).stage).toBe("countdown");
    expect(pickAt(LAST_WEEK, buildWin({ acceptBy: "2027-07-04" })).stage).toBe("win");
  });

  test("the holder's departure comes before the countdown", () => {
    expect(pickAt(LAST_WEEK, buildWin({ status: "accepted" }, "Lena")).overline).toBe(
      "Holder left",
    );
  });
});

describe("countdown", () => {
  const gear = [
    buildItem({ assigneeId: "Jonas", packed: true }),
    buildItem({ assigneeId: "Maya" }),
  ];

  test("it lists each kind of thing that is unclaimed", () => {
    const highlight = pickAt("2027-06-06T12:00", {
      gear: [...gear, buildItem(), buildItem()],
      planItems: [buildPlanItem("dinner", "Chili"), buildPlanItem("camp", "Big Loon")],
      vehicles: [{ kind: "car", driverId: "Maya", riderIds: ["Ivy", "Jonas", "Priya"] }],
      tasks: [buildTask("Book the shuttle", { assigneeId: null })],
    });
    expect(highlight).toMatchObject({
      overline: "In 30 days",
      title: "2 items are unclaimed",
      details: ["1 meal has no cook", "1 person has no seat", "1 task has no owner"],
    });
  });

  test("packing is counted only in the last week", () => {
    expect(pickAt(JANUARY, { gear }).title).toBe("All the gear is claimed");
    expect(pickAt(LAST_WEEK, { gear }).title).toBe("1 of 2 packed");
  });

  test("a trip without gear is offered the list", () => {
    expect(listActionLabels(pickAt(JANUARY))).toEqual(["Start the gear list"]);
  });
});

describe("today", () => {
  const planItems = [
    buildPlanItem("camp", "Marble Creek", { date: "2027-07-07" }),
    buildPlanItem("camp", "Big Loon"),
    buildPlanItem("breakfast", "Breakfast", { memberIds: ["Maya"] }),
    buildPlanItem("lunch", "Wraps"),
    buildPlanItem("dinner", "Green curry", { memberIds: ["Jonas", "Priya"] }),
  ];

  test("it gives the day's camp and cooks", () => {
    expect(pickAt("2027-07-08T07:00", { planItems })).toMatchObject({
      overline: "Day 3 of 6",
      title: "Camp at Big Loon",
      details: [
        "Breakfast: by you",
        "Lunch: Wraps, no cook yet",
        "Dinner: Green curry, by Jonas and Priya",
      ],
    });
  });

  test("only dinner is left in the evening", () => {
    expect(pickAt("2027-07-08T23:59", { planItems }).details).toEqual([
      "Dinner: Green curry, by Jonas and Priya",
    ]);
  });

  test("a trip without a plan links to none", () => {
    expect(pickAt("2027-07-08T07:00")).toMatchObject({ stage: "today", details: [], actions: [] });
  });

  test.each([
    ["America/Los_Angeles", "2027-03-15T06:59Z", "Day 2 of 3"],
    ["America/Los_Angeles", "2027-03-15T07:00Z", "Day 3 of 3"],
    ["Pacific/Auckland", "2027-03-14T11:00Z", "Day 3 of 3"],
    ["Pacific/Honolulu", "2027-03-16T09:59Z", "Day 3 of 3"],
  ])("across the clock change of March 14, in %s at %s it is %s", (timeZone, now, expected) => {
    vi.stubEnv("TZ", timeZone);
    const trip = { startDate: "2027-03-13", endDate: "2027-03-15" };
    expect(pickAt(now, { trip }).overline).toBe(expected);
  });
});

describe("check-out", () => {
  test("it is offered from the last day, and before the balance", () => {
    const fields = { safety: SAFETY, expenses: [EXPENSE] };
    const stages = ["10", "11", "18", "19"].map(
      day => pickAt(`2027-07-${day}T12:00`, fields).stage,
    );
    expect(stages).toEqual(["today", "checkOut", "checkOut", "balance"]);
  });

  test("the last day's cook is still named", () => {
    const planItems = [
      buildPlanItem("breakfast", "Pancakes", { date: "2027-07-11", memberIds: ["Theo"] }),
    ];
    expect(pickAt("2027-07-11T07:00", { safety: SAFETY, planItems }).details).toEqual([
      "Breakfast: Pancakes, by Theo",
    ]);
  });

  test("a trip that left no plan at home is not asked to check out", () => {
    expect(pickAt("2027-07-11T12:00").stage).toBe("today");
  });

  test("an unsent check-out stays on top however late it is", () => {
    const fields = { safety: SAFETY, expenses: [EXPENSE], checkOut: { status: "unsent" } };
    expect(pickAt("2027-08-20T12:00", fields).title).toBe("“We're out” is not sent yet");
  });

  test("a sent check-out gives way to the balance after a day", () => {
    const checkOut = { status: "sent", checkedOutAt: new Date("2027-07-11T15:00").toISOString() };
    const fields = { safety: SAFETY, expenses: [EXPENSE], checkOut };
    expect(pickAt("2027-07-12T14:00", fields).title).toBe("“We're out” was sent");
    expect(pickAt("2027-07-12T16:00", fields).stage).toBe("balance");
  });
});

describe("balance", () => {
  test("an ended trip says what the user owes, and to whom", () => {
    expect(pickAt("2027-07-12T00:00", { expenses: [EXPENSE] })).toMatchObject({
      title: "You owe $84.00",
      details: ["Pay Jonas $84.00"],
    });
  });

  test("a user who is settled up has nothing to do", () => {
    const expenses = [EXPENSE, { ...EXPENSE, paidBy: "Maya" }];
    expect(pickAt("2027-07-12T00:00", { expenses })).toMatchObject({
      title: "You are settled up",
      actions: [],
    });
  });

  test("an ended trip without costs has no card", () => {
    expect(pickAt("2027-07-12T00:00")).toBeNull();
  });
});
