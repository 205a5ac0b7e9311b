import { useNavigation } from "@react-navigation/native";
import { match, P } from "ts-pattern";
import type { PlanSection } from "@/core/routes";

/** A tab, a section of Plan, a filter of Gear, a screen or a linked permit of one trip. */
export type Destination =
  | { tab: "Gear" | "Costs" }
  | { section: PlanSection }
  | { filter: "mine" | "unclaimed" }
  | { screen: "DatePoll" | "LotteryEntries" | "LinkPermit" | "Files" | "TripSheet" | "EditTrip" }
  | { permitId: string; mode?: "edit" };

export function useOpenDestination(tripId: string): (destination: Destination) => void {
  const navigation = useNavigation();
  return destination =>
    match(destination)
      .with({ tab: P.select() }, screen => navigation.navigate("Trip", { tripId, screen }))
      .with({ section: P.string }, params =>
        navigation.navigate("Trip", { tripId, screen: "Plan", params }),
      )
      .with({ filter: P.string }, params =>
        navigation.navigate("Trip", { tripId, screen: "Gear", params }),
      )
      .with({ screen: P.select() }, screen => navigation.navigate(screen, { tripId }))
      .with({ permitId: P.string }, params =>
        navigation.navigate("TripPermit", { tripId, ...params }),
      )
      .exhaustive();
}
