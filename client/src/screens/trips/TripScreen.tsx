import type { Trip } from "@trailmuster/contract/trips";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useIsWide } from "@/hooks/useIsWide";
import { useMarkOpened } from "@/hooks/useReadMark";
import { MessageActionsHost } from "@/screens/chat/MessageActionsHost";
import { TripChatPane } from "./detail/TripChat";
import { TripHeader, type TripHeaderProps } from "./detail/TripHeader";
import { TripTabs } from "./detail/TripTabs";
import { ExitTripDialog } from "./ExitTripDialog";

// Memoized, because TripGate renders on every change to the trip.
const TripPanes = memo(function TripPanes({ trip, members, onExit }: TripHeaderProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Screen>
      <MessageActionsHost tripId={trip.id}>
        <View style={styles.panes}>
          <View style={styles.mainPane}>
            <TripHeader trip={trip} members={members} onExit={onExit} />
            <TripTabs tripId={trip.id} hasChatTab={!isWide} onExit={onExit} />
          </View>
          {isWide && <TripChatPane tripId={trip.id} />}
        </View>
      </MessageActionsHost>
    </Screen>
  );
});

export function TripScreen({ route }: ScreenProps<"Trip">): ReactNode {
  const { tripId } = route.params;
  const [tripToExit, setTripToExit] = useState<Trip | null>(null);
  useMarkOpened(tripId);
  return (
    <>
      {/* A link to another trip reuses this route. The key discards the previous trip's state. */}
      <TripGate key={tripId} tripId={tripId} title="Trip">
        {({ trip, members }) => <TripPanes trip={trip} members={members} onExit={setTripToExit} />}
      </TripGate>
      {tripToExit && <ExitTripDialog trip={tripToExit} onDismiss={() => setTripToExit(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  mainPane: { flex: 1 },
});
