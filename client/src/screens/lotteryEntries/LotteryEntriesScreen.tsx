import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PendingMark } from "@/components/feedback/PendingMark";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Card } from "@/components/layout/Card";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import type { TripView } from "@/sync/views";
import { listCrewLotteries } from "./crewLotteries";
import { FoldRow } from "./FoldRow";
import { EntryGrid } from "./grid/EntryGrid";
import { RulesNote } from "./grid/RulesNote";
import { SharedDateHints } from "./grid/SharedDateHints";
import { useQuickApply } from "./grid/useQuickApply";
import { buildClosingHighlight, buildResultsHighlight } from "./highlights";
import { WinCard } from "./WinCard";

const TITLE = "Lottery entries";

function CrewEntries({ view }: { view: TripView }): ReactNode {
  const tripId = view.trip.id;
  const navigation = useNavigation();
  const nowMs = useNow();
  const lotteries = listCrewLotteries(view, useSavedPermits(), nowMs);
  const { recordApplication, windowDialog } = useQuickApply(tripId, lotteries);
  const [isExpanded, setIsExpanded] = useState(false);
  const openPermit = useCallback(
    (permitId: string) => navigation.navigate("TripPermit", { tripId, permitId }),
    [navigation, tripId],
  );
  if (lotteries.length === 0) {
    return (
      <EmptyState
        landscape="canyon"
        title="No permits linked"
        message="Link the permits you're trying for, then see who applied for each."
      >
        <Button label="Link Permit" onPress={() => navigation.navigate("LinkPermit", { tripId })} />
      </EmptyState>
    );
  }

  const shown = lotteries.filter(lottery => isExpanded || !lottery.isFolded);
  const foldedCount = lotteries.filter(lottery => lottery.isFolded).length;
  const wins = shown.flatMap(lottery => lottery.wins);
  const closing = wins.length === 0 && buildClosingHighlight(lotteries, view.actor.memberId, nowMs);
  const results =
    wins.length === 0 && !closing && buildResultsHighlight(shown, view.actor.memberId, nowMs);
  return (
    <>
      {wins.map(win => (
        <WinCard key={`${win.permitId}/${win.holderId}`} win={win} sources={view} />
      ))}
      {closing && (
        <HighlightCard {...closing}>
          <Text variant="small" color="quiet">
            Apply on Recreation.gov, then tap “I applied”. Tap your entry again to add its dates.
          </Text>
        </HighlightCard>
      )}
      {results && (
        <HighlightCard {...results}>
          {results.needsOwnResult && (
            <Text variant="small" color="quiet">
              Check on Recreation.gov, then tap your entry and choose Won or Lost.
            </Text>
          )}
        </HighlightCard>
      )}
      <EntryGrid
        lotteries={shown}
        sources={view}
        nowMs={nowMs}
        onApply={recordApplication}
        onEditOwn={permitId =>
          navigation.navigate("TripPermit", { tripId, permitId, mode: "edit" })
        }
        onOpenPermit={openPermit}
      />
      {lotteries.some(({ link }) => view.pendingIds.has(link.permitId)) && <PendingMark />}
      <SharedDateHints lotteries={shown} nowMs={nowMs} />
      {foldedCount > 0 && (
        <Card>
          <FoldRow foldedCount={foldedCount} isExpanded={isExpanded} onChange={setIsExpanded} />
        </Card>
      )}
      <RulesNote links={shown.map(lottery => lottery.link)} />
      {windowDialog}
    </>
  );
}

export function LotteryEntriesScreen({ route }: ScreenProps<"LotteryEntries">): ReactNode {
  const { tripId } = route.params;
  const refreshControl = useRefreshControl();
  return (
    <TripGate tripId={tripId} title={TITLE}>
      {view => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={view.trip.name} />
          <SyncBanner tripId={tripId} />
          <ScrollContent refreshControl={refreshControl}>
            <CrewEntries view={view} />
          </ScrollContent>
        </Screen>
      )}
    </TripGate>
  );
}
