import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { RootStackParams } from "@/core/routes";
import { getInitialURL } from "@/services/device/initialUrl";

/** Paths start with one of the contract's WEB_APP_PATH_PREFIXES, because the API shares the origin. */
export function buildLinking(publicUrl: string): LinkingOptions<RootStackParams> {
  return {
    prefixes: [createURL("/"), publicUrl],
    getInitialURL,
    config: {
      initialRouteName: "Home",
      screens: {
        Home: {
          screens: {
            Trips: "app/trips",
            Permits: "app/permits",
            Watchlist: "app/watchlist",
            Settings: "app/settings",
          },
        },
        NewTrip: "app/trips/new",
        Trip: {
          path: "app/trips/:tripId",
          screens: {
            Overview: "",
            Plan: "plan/:section?",
            Gear: "gear",
            Costs: "costs",
            Chat: "chat",
          },
        },
        EditTrip: "app/trips/:tripId/edit",
        Activity: "app/trips/:tripId/activity",
        TripNotifications: "app/trips/:tripId/notifications",
        TripSheet: "app/trips/:tripId/sheet",
        Safety: "app/trips/:tripId/sheet/times",
        Files: "app/trips/:tripId/files",
        File: "app/trips/:tripId/files/:fileId",
        Invite: "app/trips/:tripId/invite",
        PlanItemEditor: "app/trips/:tripId/plan-item/:itemId?",
        TaskEditor: "app/trips/:tripId/task/:taskId?",
        VehicleEditor: "app/trips/:tripId/vehicle/:vehicleId?",
        GearImport: "app/trips/:tripId/gear/import",
        GearWeights: "app/trips/:tripId/gear/weights",
        Cost: "app/trips/:tripId/costs/:costId",
        ExpenseEditor: "app/trips/:tripId/expense/:expenseId?",
        PaymentEditor: "app/trips/:tripId/payment/:paymentId?",
        Balances: "app/trips/:tripId/balances",
        Balance: "app/trips/:tripId/balances/:memberId",
        LinkPermit: "app/trips/:tripId/permits",
        TripPermit: "app/trips/:tripId/permits/:permitId",
        LotteryEntries: "app/trips/:tripId/entries",
        DatePoll: "app/trips/:tripId/dates",
        Crew: "app/trips/:tripId/crew",
        Member: "app/trips/:tripId/crew/:memberId",
        EditMember: "app/trips/:tripId/crew/:memberId/edit",
        AddGuest: "app/trips/:tripId/guests/new",
        GroupLink: { path: "app/link/:token", alias: ["g/:token"] },
        InviteAccept: "join/:code?",
        Permit: "app/permits/:permitId",
        Alerts: "app/alerts",
        Outbox: "app/changes",
        EditProfile: "app/settings/profile",
        Password: "app/settings/password",
        BlockedUsers: "app/settings/blocked",
      },
    },
  };
}
