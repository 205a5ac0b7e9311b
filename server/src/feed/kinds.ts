import type { KindName } from "@trailmuster/contract/kinds";
import { activityKind } from "../activity/kind";
import { messageKind } from "../chat/kind";
import { pinnedMessageKind } from "../chat/pins/kind";
import { expenseKind, paymentKind } from "../costs/kind";
import { dateOptionKind, dateVoteKind } from "../datePolls/kind";
import { fileKind } from "../files/kind";
import { gearKind } from "../gear/kind";
import { inviteKind } from "../invites/kind";
import { memberKind } from "../members/kind";
import { planItemKind, taskKind, vehicleKind } from "../plan/kind";
import { safetyKind } from "../safety/kind";
import type { ServerKind } from "../tripCore/kind";
import { lotteryEntryKind } from "../tripPermits/entries/kind";
import { tripPermitKind } from "../tripPermits/kind";

/** The feed, departures, account deletion and the data export are derived from this. */
export const SERVER_KINDS: { [Name in KindName]: ServerKind<Name> } = {
  members: memberKind,
  gear: gearKind,
  invites: inviteKind,
  messages: messageKind,
  pinnedMessages: pinnedMessageKind,
  permits: tripPermitKind,
  entries: lotteryEntryKind,
  dateOptions: dateOptionKind,
  dateVotes: dateVoteKind,
  expenses: expenseKind,
  payments: paymentKind,
  planItems: planItemKind,
  tasks: taskKind,
  vehicles: vehicleKind,
  files: fileKind,
  safety: safetyKind,
  activity: activityKind,
};
