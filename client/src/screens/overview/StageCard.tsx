import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { spacing } from "@/core/theme";
import { useShowPermit } from "@/hooks/useFiles";
import { GroupLinkOffer } from "../invites/GroupLinkCard";
import { WinCard } from "../lotteryEntries/WinCard";
import { CheckOutCard } from "../tripSheet/CheckOutCard";
import type { TripHighlight } from "./highlight/types";
import type { OverviewSources } from "./overviewSources";
import { useOpenDestination } from "./useOpenDestination";

interface StageCardProps {
  highlight: TripHighlight;
  sources: OverviewSources;
}

export function StageCard({ highlight, sources }: StageCardProps): ReactNode {
  const { trip } = sources;
  const openDestination = useOpenDestination(trip.id);
  const showPermit = useShowPermit(trip.id);
  const permitButton = showPermit && { label: "Show permit", onPress: showPermit };

  if (highlight.stage === "win") return <WinCard win={highlight.win} sources={sources} />;
  if (highlight.stage === "checkOut") {
    return (
      <CheckOutCard tripId={trip.id} details={highlight.details}>
        {permitButton && <Button {...permitButton} variant="outlined" />}
      </CheckOutCard>
    );
  }

  const buttons = highlight.actions.map(({ label, destination }) => ({
    label,
    onPress: () => openDestination(destination),
  }));
  if (highlight.stage === "today" && permitButton) buttons.push(permitButton);
  return (
    <HighlightCard {...highlight}>
      {highlight.stage === "invite" && <GroupLinkOffer trip={trip} />}
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button, index) => (
            <Button
              key={button.label}
              {...button}
              compact
              variant={index === 0 ? "primary" : "outlined"}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
});
