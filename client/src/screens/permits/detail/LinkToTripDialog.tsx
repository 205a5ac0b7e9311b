import { useNavigation } from "@react-navigation/native";
import { formatTripDates, getLocalDate } from "@trailmuster/contract/dates";
import type { Permit } from "@trailmuster/contract/permits";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { useNow } from "@/hooks/useNow";
import { useToast } from "@/hooks/useToast";
import { useTripList } from "@/hooks/useTrips";
import { useWatchPermits } from "@/hooks/useWatchPermits";
import { buildTripSections } from "../../trips/list/tripSections";
import { useLinkPermits } from "../useLinkPermits";

const OFFER_DURATION_MS = 8000;

interface LinkToTripDialogProps {
  permit: Permit;
  onDismiss(): void;
}

export function LinkToTripDialog({ permit, onDismiss }: LinkToTripDialogProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();
  const linkPermits = useLinkPermits();
  const { isWatched, watchPermits } = useWatchPermits();
  const showToast = useToast();
  const { items, isLoading } = useTripList();
  const sortedItems = buildTripSections(items, getLocalDate(nowMs)).flatMap(({ data }) => data);
  const hasNoTrips = !isLoading && items.length === 0;

  async function selectTrip(trip: Trip): Promise<void> {
    onDismiss();
    if (!(await linkPermits(trip.id, [permit]))) return;
    const confirmation = `Linked to ${trip.name}.`;
    const offer = {
      message: `${confirmation} Want lottery alerts?`,
      action: { label: "Watch", onPress: () => watchPermits([permit]) },
      durationMs: OFFER_DURATION_MS,
    };
    showToast(isWatched(permit.id) ? { message: confirmation } : offer);
  }

  function createTrip(): void {
    onDismiss();
    navigation.navigate("NewTrip", { permitId: permit.id });
  }

  return (
    <Dialog
      title="Link to Trip"
      dismissLabel="Cancel"
      onDismiss={onDismiss}
      actions={
        <Button
          variant={hasNoTrips ? "primary" : "outlined"}
          label="Create a trip"
          onPress={createTrip}
        />
      }
    >
      {isLoading && <SkeletonList />}
      {hasNoTrips && (
        <Text color="quiet">
          You have no trips yet. Create one, and this permit is linked to it.
        </Text>
      )}
      {items.length > 0 && (
        <CardList>
          {sortedItems.map(({ trip, permitIds }) => {
            const isLinked = permitIds.includes(permit.id);
            return (
              <ListRow
                key={trip.id}
                title={trip.name}
                subtitle={formatTripDates(trip, nowMs)}
                badge={isLinked ? { label: "Linked", tint: "green" } : undefined}
                trailing={null}
                onPress={isLinked ? undefined : () => selectTrip(trip)}
              />
            );
          })}
        </CardList>
      )}
    </Dialog>
  );
}
