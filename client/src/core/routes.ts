import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { VehicleKind } from "@trailmuster/contract/vehicles";

export type HomeTabParams = {
  Trips: undefined;
  Permits: undefined;
  Watchlist: undefined;
  Settings: undefined;
};

export type PlanSection = "days" | "tasks" | "rides";

export type TripTabParams = {
  Overview: undefined;
  Plan: { section?: PlanSection } | undefined;
  /** `filter` is applied once, on arrival. */
  Gear: { filter?: "mine" | "unclaimed" } | undefined;
  Costs: undefined;
  Chat: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Trip: { tripId: string } & NavigatorScreenParams<TripTabParams>;
  /** `permitId` is linked to the new trip. */
  NewTrip: { permitId?: string } | undefined;
  EditTrip: { tripId: string };
  Activity: { tripId: string };
  TripNotifications: { tripId: string };
  TripSheet: { tripId: string };
  Safety: { tripId: string };
  Files: { tripId: string };
  File: { tripId: string; fileId: string };
  Invite: { tripId: string };
  Crew: { tripId: string };
  Member: { tripId: string; memberId: string };
  EditMember: { tripId: string; memberId: string };
  AddGuest: { tripId: string };
  GroupLink: { token: string; rsvp?: string };
  InviteAccept: { code?: string } | undefined;
  /** Without `itemId`, it adds an item on `date`. */
  PlanItemEditor: { tripId: string; itemId?: string; date?: string };
  TaskEditor: { tripId: string; taskId?: string };
  VehicleEditor: { tripId: string; vehicleId?: string; kind?: VehicleKind };
  GearImport: { tripId: string; source?: "starter" | "trip" | "file" };
  GearWeights: { tripId: string };
  Cost: { tripId: string; costId: string };
  ExpenseEditor: { tripId: string; expenseId?: string };
  /** `fromId` and `toId` name the transfer to mark paid. */
  PaymentEditor: { tripId: string; paymentId?: string; fromId?: string; toId?: string };
  Balances: { tripId: string };
  Balance: { tripId: string; memberId: string };
  LinkPermit: { tripId: string };
  TripPermit: { tripId: string; permitId: string; mode?: "edit" };
  LotteryEntries: { tripId: string };
  DatePoll: { tripId: string };
  Permit: { permitId: string };
  Alerts: undefined;
  Outbox: undefined;
  EditProfile: undefined;
  Password: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
