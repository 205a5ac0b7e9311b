import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useIsWide } from "@/hooks/useIsWide";
import { useMarkOpened } from "@/hooks/useReadMark";
import { TripChatPane } from "./detail/TripChat";
import { TripHeader } from "./detail/TripHeader";
import { TripTabs } from "./detail/TripTabs";
import { ExitTripDialog } from "./ExitTripDialog";

export function TripScreen({ route }: ScreenProps<"Trip">): ReactNode {
  const { tripId } = route.params;
  const isWide = useIsWide();
  const [tripToExit, setTripToExit] = useState<Trip | null>(null);
  useMarkOpened(tripId);
  return (
    <>
      {/* A link to another trip reuses this route. The key discards the previous trip's state. */}
      <TripGate key={tripId} tripId={tripId} title="Trip">
        {({ trip, members }) => (
          <Screen>
            <View style={styles.panes}>
              <View style={styles.mainPane}>
                <TripHeader trip={trip} members={members} onExit={setTripToExit} />
                <TripTabs tripId={tripId} hasChatTab={!isWide} onExit={setTripToExit} />
              </View>
              {isWide && <TripChatPane tripId={tripId} />}
            </View>
          </Screen>
        )}
      </TripGate>
      {tripToExit && <ExitTripDialog trip={tripToExit} onDismiss={() => setTripToExit(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  mainPane: { flex: 1 },
});
