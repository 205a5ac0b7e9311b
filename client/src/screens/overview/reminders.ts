// The rows under "For you".

import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { describeBalance } from "@trailmuster/contract/costText";
import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { getWindowStage } from "@trailmuster/contract/entryWindows";
import { getHoldState } from "@trailmuster/contract/heldPermits";
import { getBalance } from "@trailmuster/contract/ledger";
import { formatCount } from "@trailmuster/contract/pluralize";
import { isOverdue, listOpenTasks, type Task } from "@trailmuster/contract/tasks";
import { listUnseatedMembers, VEHICLE_KINDS } from "@trailmuster/contract/vehicles";
import { summarizeDatePoll } from "@/core/datePoll";
import { isPacked } from "@/core/gearProgress";
import { listOwnIds } from "@/core/members";
import { formatMemberList } from "@/core/nameList";
import { getTripPhase, hasTripStarted } from "@/core/tripPhase";
import { filterGear } from "../gear/checklistRows";
import { formatDueDate } from "../plan/tasks/taskText";
import { listActiveLotteries, listCurrentWins } from "./highlight/planningCards";
import type { TripStage } from "./highlight/types";
import type { OverviewSources } from "./overviewSources";
import type { Destination } from "./useOpenDestination";

const MAX_REMINDER_COUNT = 3;
const DUE_SOON_DAYS = 7;

export interface Reminder {
  kind: "permit" | "result" | "datePoll" | "task" | "car" | "boat" | "packing" | "balance";
  /** Tells reminders of one kind apart. */
  id?: string;
  title: string;
  subtitle?: string;
  isUrgent?: boolean;
  destination: Destination;
}

function listPermitReminders(sources: OverviewSources, nowMs: number): Reminder[] {
  const win = listCurrentWins(sources, nowMs).find(
    held =>
      held.holderId === sources.actor.memberId && getHoldState(held, getLocalDate(nowMs)) === "won",
  );
  if (!win) return [];
  const { permitId, permitName, acceptBy } = win;
  const title = `Accept your permit${acceptBy ? ` by ${formatDay(acceptBy, nowMs)}` : ""}`;
  return [
    { kind: "permit", title, subtitle: permitName, isUrgent: true, destination: { permitId } },
  ];
}

function listResultReminders(sources: OverviewSources, nowMs: number): Reminder[] {
  if (listCurrentWins(sources, nowMs).some(win => win.isChosen && !win.hasHolderLeft)) return [];
  const lottery = listActiveLotteries(sources, nowMs).find(({ applicants }) =>
    applicants.some(
      ({ member, entry, window, isEarlier }) =>
        member.id === sources.actor.memberId &&
        entry?.status === "applied" &&
        !isEarlier &&
        window &&
        getWindowStage(window, nowMs) === "decided",
    ),
  );
  if (!lottery) return [];
  const { permitId, permitName } = lottery.link;
  const title = "Record your lottery result";
  const destination = { permitId, mode: "edit" } as const;
  return [{ kind: "result", title, subtitle: permitName, isUrgent: true, destination }];
}

function listPollReminders(sources: OverviewSources, stage: TripStage | undefined): Reminder[] {
  const poll = summarizeDatePoll(sources);
  if (!poll || stage === "dates") return [];
  // A win is about to set the dates, so nobody is asked to start a poll.
  if (stage === "win" && sources.dateOptions.length === 0) return [];
  return [
    {
      kind: "datePoll",
      title: "Which dates work?",
      subtitle: poll.statusText,
      isUrgent: poll.needsOwnAnswer,
      destination: { screen: "DatePoll" },
    },
  ];
}

function buildTaskReminder(task: Task, today: string): Reminder {
  return {
    kind: "task",
    id: task.id,
    title: task.title,
    subtitle: task.dueDate ? formatDueDate(task.dueDate, today) : undefined,
    isUrgent: isOverdue(task, today),
    destination: { section: "tasks" },
  };
}

function listSeatReminders(sources: OverviewSources): Reminder[] {
  const { vehicles, members } = sources;
  const ownIds = listOwnIds(sources.members, sources.actor.memberId);
  return VEHICLE_KINDS.flatMap(kind => {
    const unseated = listUnseatedMembers(vehicles, kind, members).filter(({ id }) =>
      ownIds.includes(id),
    );
    if (unseated.length === 0) return [];
    return {
      kind,
      title: `Find a seat in a ${kind}`,
      subtitle: `None yet for ${formatMemberList(unseated, sources)}`,
      destination: { section: "rides" },
    };
  });
}

function listPackingReminders(sources: OverviewSources): Reminder[] {
  const ownIds = listOwnIds(sources.members, sources.actor.memberId);
  const unpacked = filterGear(sources.gear, "mine", ownIds).filter(item => !isPacked(item, ownIds));
  if (unpacked.length === 0) return [];
  const title = `${formatCount(unpacked.length, "item")} left to pack`;
  return [{ kind: "packing", title, destination: { filter: "mine" } }];
}

function listBalanceReminders({ trip, actor, ledger }: OverviewSources): Reminder[] {
  const { amount } = getBalance(ledger, actor.memberId);
  if (amount === 0) return [];
  const title = describeBalance("you", amount, trip.currency);
  return [{ kind: "balance", title, destination: { tab: "Costs" } }];
}

/** Returns the user's most pressing reminders, without the one that the card of `stage` gives. */
export function listReminders(
  sources: OverviewSources,
  stage: TripStage | undefined,
  nowMs: number,
): Reminder[] {
  const { trip } = sources;
  const today = getLocalDate(nowMs);
  const tasks = listOpenTasks(sources.tasks, listOwnIds(sources.members, sources.actor.memberId));
  const listTaskReminders = (predicate: (task: Task) => boolean): Reminder[] =>
    tasks
      .filter(predicate)
      .slice(0, MAX_REMINDER_COUNT)
      .map(task => buildTaskReminder(task, today));
  const isDueSoon = ({ dueDate }: Task): boolean =>
    dueDate !== null && countDaysBetween(today, dueDate) <= DUE_SOON_DAYS;
  const balanceReminders = stage === "balance" ? [] : listBalanceReminders(sources);

  // Once the trip has started, what was left of its preparation no longer matters.
  const reminders = hasTripStarted(trip, today)
    ? [
        ...listTaskReminders(({ dueDate }) => dueDate !== null && dueDate >= trip.startDate),
        ...balanceReminders,
      ]
    : [
        ...listPermitReminders(sources, nowMs),
        ...(stage === "results" ? [] : listResultReminders(sources, nowMs)),
        // Third at most, so that it is never cut off: it is Overview's only link to an open poll.
        ...listPollReminders(sources, stage),
        ...listTaskReminders(isDueSoon),
        ...listSeatReminders(sources),
        ...(getTripPhase(trip, today) === "packing" ? listPackingReminders(sources) : []),
        ...balanceReminders,
        ...listTaskReminders(task => !isDueSoon(task)),
      ];
  return reminders.slice(0, MAX_REMINDER_COUNT);
}
