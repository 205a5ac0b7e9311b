import openInNewIcon from "@iconify-icons/mdi/open-in-new";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { Icon } from "@/components/images/Icon";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { PermitRow } from "@/components/permits/PermitRow";
import { findCrewWindow } from "@/core/applicants";
import { useBookingSite } from "@/hooks/useBookingSite";
import { useNow } from "@/hooks/useNow";
import type { CrewLottery } from "./crewLotteries";

export function PermitCard({ lottery }: { lottery: CrewLottery }): ReactNode {
  const { link, permit, applicants, wins } = lottery;
  const nowMs = useNow();
  const resultsAt = findCrewWindow(applicants)?.resultsAt;
  const areResultsOut = resultsAt ? Date.parse(resultsAt) <= nowMs : false;
  const navigation = useNavigation();
  const openBookingSite = useBookingSite();
  const openPermit = (): void => navigation.navigate("Permit", { permitId: link.permitId });
  return (
    <CardList>
      {permit ? (
        <PermitRow
          permit={permit}
          badge={areResultsOut ? <Badge label="Results are out" tint="blue" /> : undefined}
          onPress={openPermit}
        />
      ) : (
        <View style={styles.placeholder}>
          <ListRow title={link.permitName} onPress={openPermit} />
        </View>
      )}
      <ListRow
        title="Open Booking Site"
        titleColor="accent"
        subtitle={
          areResultsOut || wins.length > 0
            ? "Check your result there, and accept a win."
            : "Apply there, but read the rules first: some lotteries allow only one application per group."
        }
        trailing={permit && <Icon icon={openInNewIcon} size={20} />}
        onPress={permit ? () => openBookingSite(permit.bookingUrl) : openPermit}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  // The usual height of PermitRow, so that the buttons below do not move when the permit loads.
  placeholder: { minHeight: 92, justifyContent: "center" },
});
