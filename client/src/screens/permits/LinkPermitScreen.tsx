import { useNavigation } from "@react-navigation/native";
import type { Permit } from "@trailmuster/contract/permits";
import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TripGate } from "@/components/layout/TripGate";
import { PermitRow } from "@/components/permits/PermitRow";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { useGoBack } from "@/hooks/useGoBack";
import type { TripView } from "@/sync/views";
import { PermitSearch } from "./search/PermitSearch";
import { useLinkPermit } from "./useLinkPermit";

function LinkablePermitRow({ permit, view }: { permit: Permit; view: TripView }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const linkPermit = useLinkPermit(permit);
  const isLinked = view.permits.some(link => link.permitId === permit.id);

  function selectPermit(): void {
    // A second tap can land while the screen is closing.
    if (!navigation.isFocused()) return;
    if (!isLinked) linkPermit(view.trip);
    goBack();
  }

  return (
    <PermitRow permit={permit} onPress={selectPermit}>
      {isLinked && (
        <Text variant="caption" weight="semibold" color="success">
          Linked to this trip
        </Text>
      )}
    </PermitRow>
  );
}

export function LinkPermitScreen({ route }: ScreenProps<"LinkPermit">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title="Link Permit">
      {view => (
        <Screen>
          <ScreenHeader title="Link Permit" subtitle={`Choose a permit for ${view.trip.name}`} />
          <PermitSearch renderRow={permit => <LinkablePermitRow permit={permit} view={view} />} />
        </Screen>
      )}
    </TripGate>
  );
}
