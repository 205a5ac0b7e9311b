import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import {
  clearLocalAlerts,
  disableLocalAlerts,
  updateLocalAlerts,
} from "@/sync/alerts/alertScheduler";
import { clearUserData, createUserStorage } from "@/sync/storage/userStorage";
import {
  device,
  fireDueAlarms,
  hibernateApp,
  powerOn,
  resetDevice,
} from "./support/fakeNotifications";

jest.mock("expo-notifications", () => require("./support/fakeNotifications").notificationsModule);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const storage = createUserStorage(AsyncStorage, "maya", new AbortController().signal, () => {});
const START_MS = Date.parse("2027-01-20T12:00:00Z");
const OPENS_AT_MS = START_MS + 10 * DAY_MS;
const WINDOW_DURATION_MS = 20 * DAY_MS;
const OPENING_TITLE = "Mt. Whitney: applications are open";

const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

function createSubscription({ id = "FAC-1-1", opensAtMs = OPENS_AT_MS, notify = true } = {}) {
  const window = {
    opensAt: toInstant(opensAtMs),
    closesAt: toInstant(opensAtMs + WINDOW_DURATION_MS),
    resultsAt: toInstant(opensAtMs + 30 * DAY_MS),
  };
  return {
    permit: { id, name: "Mt. Whitney", windows: [window] },
    watch: { notify, createdAt: toInstant(START_MS) },
    entries: [],
  };
}

const SERVER_ALERT = {
  permitId: "FAC-1-1",
  kind: "opens",
  opensAt: toInstant(OPENS_AT_MS),
  expiresAt: toInstant(OPENS_AT_MS + WINDOW_DURATION_MS),
  title: OPENING_TITLE,
  body: "Apply on Recreation.gov.",
};

function runScheduler({ subscriptions = [createSubscription()], serverAlerts = [] } = {}) {
  return updateLocalAlerts(storage, { subscriptions, serverAlerts });
}

function advanceClockAndFireAlarms(epochMs: number) {
  jest.setSystemTime(epochMs);
  fireDueAlarms();
}

const listDeliveredTitles = () => device.delivered.map(request => request.content.title);
const listPendingTimes = () => [...device.pending.values()].map(request => request.trigger.date);

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  resetDevice();
  await AsyncStorage.clear();
});

describe("scheduling", () => {
  test("a watch schedules the opening and the closing reminder", async () => {
    await runScheduler();
    expect(listPendingTimes()).toEqual([OPENS_AT_MS, OPENS_AT_MS + WINDOW_DURATION_MS - DAY_MS]);
  });

  test.each([
    ["applied", null, "Mt. Whitney: results are out"],
    ["won", "2027-03-10", "Mt. Whitney: accept your permit"],
  ])(
    "an entry that is %s schedules its reminder without a watch",
    async (status, acceptBy, title) => {
      const { permit } = createSubscription();
      const entries = [{ status, acceptBy, windowOpensAt: toInstant(OPENS_AT_MS) }];
      await runScheduler({ subscriptions: [{ permit, entries }] });
      advanceClockAndFireAlarms(START_MS + 100 * DAY_MS);
      expect(listDeliveredTitles()).toEqual([title]);
    },
  );

  test("only the soonest 60 alerts are scheduled", async () => {
    const openingTimes = Array.from({ length: 100 }, (_, index) => OPENS_AT_MS + index * HOUR_MS);
    const subscriptions = openingTimes
      .map((opensAtMs, index) => createSubscription({ id: `FAC-${index}-${index}`, opensAtMs }))
      .reverse();
    await runScheduler({ subscriptions });
    expect(listPendingTimes()).toEqual(openingTimes.slice(0, 60));
  });

  test("a moved window alerts at its new time only", async () => {
    await runScheduler();
    await runScheduler({
      subscriptions: [createSubscription({ opensAtMs: OPENS_AT_MS + DAY_MS })],
    });
    advanceClockAndFireAlarms(OPENS_AT_MS);
    expect(listDeliveredTitles()).toEqual([]);
    advanceClockAndFireAlarms(OPENS_AT_MS + DAY_MS);
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("a launch re-arms the alarms of a hibernated app", async () => {
    await runScheduler();
    hibernateApp();
    await runScheduler();
    advanceClockAndFireAlarms(OPENS_AT_MS);
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("a damaged ledger does not stop scheduling", async () => {
    await runScheduler({ subscriptions: [] });
    const [ledgerKey] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(ledgerKey, '{"shown":');
    await runScheduler();
    expect(listPendingTimes()).toContain(OPENS_AT_MS);
  });
});

describe("exactly one notification", () => {
  test("when the alarm fires and the server then lists the alert", async () => {
    await runScheduler();
    advanceClockAndFireAlarms(OPENS_AT_MS);
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("when the app opens before a late alarm", async () => {
    await runScheduler();
    jest.setSystemTime(OPENS_AT_MS + 10 * MINUTE_MS);
    await runScheduler();
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
    advanceClockAndFireAlarms(OPENS_AT_MS + HOUR_MS);
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("when the phone's clock is behind the server's", async () => {
    await runScheduler();
    jest.setSystemTime(OPENS_AT_MS - 5 * MINUTE_MS);
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    advanceClockAndFireAlarms(OPENS_AT_MS);
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("when overlapping runs learn of a window that has already opened", async () => {
    await runScheduler({ subscriptions: [] });
    jest.setSystemTime(OPENS_AT_MS + HOUR_MS);
    await Promise.all([1, 2].map(() => runScheduler({ serverAlerts: [SERVER_ALERT] })));
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });

  test("when permission is granted after the window opened", async () => {
    await runScheduler({ subscriptions: [] });
    device.permission = "denied";
    await runScheduler();
    advanceClockAndFireAlarms(OPENS_AT_MS + HOUR_MS);
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([]);
    device.permission = "granted";
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([OPENING_TITLE]);
  });
});

describe("no notification", () => {
  test("for the alerts that predate a fresh install", async () => {
    jest.setSystemTime(OPENS_AT_MS + HOUR_MS);
    await updateLocalAlerts(storage, { subscriptions: [], serverAlerts: undefined });
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([]);
  });

  test("for a listed alert whose window has closed", async () => {
    await runScheduler({ subscriptions: [] });
    jest.setSystemTime(OPENS_AT_MS + WINDOW_DURATION_MS);
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual([]);
  });

  test("at launch for an alarm that came due while the phone was off", async () => {
    await runScheduler();
    jest.setSystemTime(OPENS_AT_MS + HOUR_MS);
    powerOn();
    const titlesBeforeLaunch = listDeliveredTitles();
    await runScheduler({ serverAlerts: [SERVER_ALERT] });
    expect(listDeliveredTitles()).toEqual(titlesBeforeLaunch);
  });
});

describe("cancelling", () => {
  test.each([
    ["unwatching", () => runScheduler({ subscriptions: [] })],
    ["muting", () => runScheduler({ subscriptions: [createSubscription({ notify: false })] })],
    ["registering with a push gateway", () => disableLocalAlerts(storage)],
    ["signing out", clearLocalAlerts],
  ])("%s cancels the pending alerts", async (_action, performAction) => {
    await runScheduler();
    await performAction();
    expect(listPendingTimes()).toEqual([]);
  });

  test("signing out also empties the tray and the ledger", async () => {
    await runScheduler();
    advanceClockAndFireAlarms(OPENS_AT_MS);
    await Promise.all([clearLocalAlerts(), clearUserData(AsyncStorage, "maya")]);
    expect(device.tray.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
