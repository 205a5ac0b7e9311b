import safetyIcon from "@iconify-icons/mdi/shield-home-outline";
import { useNavigation } from "@react-navigation/native";
import type { Safety } from "@trailmuster/contract/safety";
import { areTimesOutdated } from "@trailmuster/contract/safetyRules";
import type { Trip } from "@trailmuster/contract/trips";
import { formatZonedTime } from "@trailmuster/contract/zonedTime";
import type { PropsWithChildren, ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";

const OUTDATED_BADGE = { label: "Dates changed: check the times", tint: "amber" } as const;

interface SafetyRowProps extends PropsWithChildren {
  trip: Trip;
  safety: Safety | undefined;
  /** The screen that it opens. */
  screen: "TripSheet" | "Safety";
}

function getRowTexts(safety: Safety | undefined): { title: string; subtitle: string } {
  if (!safety?.dueOutAt) {
    return { title: "Say when you're due out", subtitle: "And when to call for help, and whom" };
  }
  const { contactName, dueOutAt, timeZone } = safety;
  return {
    title: contactName ? `Trip sheet left with ${contactName}` : "Trip sheet for someone at home",
    subtitle: `Due out ${formatZonedTime(dueOutAt, timeZone)}`,
  };
}

export function SafetyRow({ trip, safety, screen, children }: SafetyRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...getRowTexts(safety)}
      leading={<IconTile icon={safetyIcon} />}
      badge={safety && areTimesOutdated(trip, safety) ? OUTDATED_BADGE : undefined}
      onPress={() => navigation.navigate(screen, { tripId: trip.id })}
    >
      {children}
    </ListRow>
  );
}
