import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { getPermitHeading } from "@trailmuster/contract/permitNames";
import type { Permit } from "@trailmuster/contract/permits";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Checkbox } from "@/components/controls/Checkbox";
import { FieldError } from "@/components/forms/FieldError";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TripGate } from "@/components/layout/TripGate";
import { PermitRow } from "@/components/permits/PermitRow";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { useGoBack } from "@/hooks/useGoBack";
import { useWatchlist } from "@/hooks/useSavedPermits";
import type { TripView } from "@/sync/views";
import { PermitSearch } from "./search/PermitSearch";
import { useLinkPermits } from "./useLinkPermits";

const TITLE = "Link Permit";

function PermitChooser({ view }: { view: TripView }): ReactNode {
  const goBack = useGoBack();
  const linkPermits = useLinkPermits();
  const watchedPermits = useWatchlist().items.map(item => item.permit);
  const [selected, setSelected] = useState<Permit[]>([]);
  const isLinked = (permit: Permit): boolean =>
    view.permits.some(link => link.permitId === permit.id);
  const isOverLimit =
    view.permits.length + selected.filter(permit => !isLinked(permit)).length >
    COUNT_LIMITS.permitsPerTrip;

  async function linkSelectedPermits(): Promise<void> {
    if (await linkPermits(view.trip.id, selected)) goBack();
  }

  function renderRow(permit: Permit): ReactNode {
    if (isLinked(permit)) {
      return (
        <PermitRow permit={permit} hideAge>
          <Text variant="caption" weight="semibold" color="success">
            Linked to this trip
          </Text>
        </PermitRow>
      );
    }
    const others = selected.filter(({ id }) => id !== permit.id);
    const isSelected = others.length < selected.length;
    const togglePermit = (): void => setSelected(isSelected ? others : [...others, permit]);
    return (
      <PermitRow
        permit={permit}
        hideAge
        onPress={togglePermit}
        control={
          <Checkbox label={`Link ${permit.name}`} checked={isSelected} onChange={togglePermit} />
        }
      >
        {watchedPermits.some(({ id }) => id === permit.id) && (
          <Text variant="caption" color="quiet">
            On your watchlist
          </Text>
        )}
      </PermitRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={`Choose one or more for ${view.trip.name}`} />
      <PermitSearch renderRow={renderRow} preferredPermits={watchedPermits} />
      {selected.length > 0 && (
        <ActionBar>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {selected.map(permit => getPermitHeading(permit.name)).join(" · ")}
          </Text>
          {isOverLimit && (
            <FieldError
              message={`A trip can have at most ${COUNT_LIMITS.permitsPerTrip} permits.`}
            />
          )}
          <Button
            label={`Link ${formatCount(selected.length, "permit")}`}
            disabled={isOverLimit}
            onPress={linkSelectedPermits}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function LinkPermitScreen({ route }: ScreenProps<"LinkPermit">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <PermitChooser view={view} />}
    </TripGate>
  );
}
