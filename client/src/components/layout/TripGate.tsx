import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTrip } from "@/hooks/useTrips";
import type { TripView } from "@/sync/views";
import { Button } from "../controls/Button";
import { EmptyState } from "../feedback/EmptyState";
import { ProgressBar } from "../feedback/ProgressBar";
import { SkeletonList } from "../feedback/Skeleton";
import { Text } from "../text/Text";
import { Card } from "./Card";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollContent } from "./ScrollContent";

interface TripGateProps {
  tripId: string;
  /** The header's title while the trip is loading or unavailable. */
  title: string;
  /** Renders the whole screen, `Screen` and header included. It must not call hooks. */
  children(view: TripView): ReactNode;
}

function DownloadProgress({ progress }: { progress: number }): ReactNode {
  return (
    <Card padded>
      <Text weight="semibold">Downloading this trip… {Math.round(progress * 100)}%</Text>
      <ProgressBar label="Downloading this trip" value={progress} total={1} />
    </Card>
  );
}

/** Loads a trip and keeps it live for a pushed screen. */
export function TripGate({ tripId, title, children }: TripGateProps): ReactNode {
  const navigation = useNavigation();
  const tripState = useTrip(tripId);
  if (tripState.status === "ready") return children(tripState.view);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {tripState.status === "loading" ? (
          <>
            {tripState.progress !== undefined && <DownloadProgress progress={tripState.progress} />}
            <SkeletonList />
          </>
        ) : (
          <EmptyState title="Trip unavailable" message={tripState.message} landscape="canyon">
            <Button
              label="Go to Trips"
              onPress={() => navigation.dispatch(StackActions.popTo("Home", { screen: "Trips" }))}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
