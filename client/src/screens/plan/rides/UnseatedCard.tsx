import type { Member } from "@trailmuster/contract/members";
import type { VehicleKind } from "@trailmuster/contract/vehicles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AvatarStack } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { radii, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { createStyles } from "@/hooks/useTheme";
import { formatCrew } from "../planMembers";
import type { PlanScope } from "../usePlanScope";
import { VEHICLE_KIND_DETAILS } from "./vehicleKinds";

interface UnseatedCardProps {
  scope: PlanScope;
  kind: VehicleKind;
  people: Member[];
}

export function UnseatedCard({ scope, kind, people }: UnseatedCardProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const verb = people.length === 1 && people[0]?.id !== scope.actor.memberId ? "needs" : "need";
  return (
    <View style={styles.card}>
      {!isTextLarge && (
        <View aria-hidden>
          <AvatarStack people={people} maxCount={3} />
        </View>
      )}
      <Text variant="small" weight="medium" style={styles.text}>
        {`${formatCrew(people, scope)} ${verb} ${VEHICLE_KIND_DETAILS[kind].neededSeat}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tints.amber.background,
  },
  text: { flex: 1 },
}));
