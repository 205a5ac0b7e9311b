import { useNavigation } from "@react-navigation/native";
import { getLocalDate } from "@trailmuster/contract/dates";
import { type ReactNode, useState } from "react";
import { PendingMark } from "@/components/feedback/PendingMark";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { getLotteryBadge, ScheduleAge } from "@/components/permits/LotteryBadge";
import { Text } from "@/components/text/Text";
import { findCrewWindow } from "@/core/applicants";
import { hasTripStarted } from "@/core/tripPhase";
import { useLotteryStatus } from "@/hooks/useLotteryStatus";
import { useNow } from "@/hooks/useNow";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useTripField } from "@/hooks/useTrips";
import { type CrewLottery, listCrewLotteries } from "./crewLotteries";
import { getWinBadge, summarizeEntries } from "./entrySummary";
import { FoldRow } from "./FoldRow";
import { getCapacityWarning } from "./highlights";
import { useLotterySources } from "./useLotterySources";
import { WatchOffer } from "./WatchOffer";

function LinkedPermitRow({ lottery }: { lottery: CrewLottery }): ReactNode {
  const {
    permit,
    wins: [win],
  } = lottery;
  const { tripId, permitId, permitName } = lottery.link;
  const navigation = useNavigation();
  const isPending = useTripField(tripId, "pendingIds")?.has(permitId);
  const members = useTripField(tripId, "members") ?? [];
  const capacityWarning = win?.isChosen && getCapacityWarning(win, members);
  // Once the crew is in a run, the badge is that run's and not the next one's.
  const crewWindow = findCrewWindow(lottery.applicants);
  const { status, nowMs } = useLotteryStatus(crewWindow ? [crewWindow] : (permit?.windows ?? null));
  const winBadge = getWinBadge(lottery.wins, getLocalDate(nowMs));
  const hasStatus = permit && !winBadge && !(crewWindow && status.kind === "none");
  return (
    <ListRow
      title={permitName}
      subtitle={summarizeEntries(lottery, nowMs) ?? permit?.facilityName}
      badge={hasStatus ? getLotteryBadge(status, nowMs) : winBadge}
      onPress={() => navigation.navigate("TripPermit", { tripId, permitId })}
    >
      {hasStatus && (
        <ScheduleAge status={status} fetchedAt={permit.windowsFetchedAt} nowMs={nowMs} />
      )}
      {capacityWarning && (
        <Text variant="caption" weight="medium" color="warning">
          {capacityWarning}
        </Text>
      )}
      {isPending && <PendingMark />}
    </ListRow>
  );
}

export function LinkedPermitsSection({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  const sources = useLotterySources(tripId);
  const savedPermits = useSavedPermits();
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!sources || sources.permits.length === 0) return null;

  const lotteries = listCrewLotteries(sources, savedPermits, nowMs);
  const active = lotteries.filter(lottery => !lottery.isFolded);
  const folded = lotteries.filter(lottery => lottery.isFolded);
  const hasLottery = lotteries.some(
    ({ windows, applicants }) => windows.length > 0 || applicants.some(({ entry }) => entry),
  );
  const hasWin = active.some(lottery => lottery.wins.length > 0);
  const isPermitChosen = active.some(({ link }) => link.permitId === sources.trip.chosenPermitId);
  const offersAlerts = !hasWin && !hasTripStarted(sources.trip, getLocalDate(nowMs));
  const renderRow = (lottery: CrewLottery): ReactNode => (
    <LinkedPermitRow key={lottery.link.permitId} lottery={lottery} />
  );
  return (
    <Section
      title="Permits"
      action={{
        label: "Link Permit",
        onPress: () => navigation.navigate("LinkPermit", { tripId }),
      }}
    >
      <CardList>
        {active.map(renderRow)}
        {folded.length > 0 && (
          <FoldRow foldedCount={folded.length} isExpanded={isExpanded} onChange={setIsExpanded} />
        )}
        {isExpanded && folded.map(renderRow)}
        {hasLottery && (!isPermitChosen || isExpanded) && (
          <ListRow
            title="Who applied for what"
            titleColor="accent"
            onPress={() => navigation.navigate("LotteryEntries", { tripId })}
          />
        )}
      </CardList>
      {offersAlerts && <WatchOffer permits={active.flatMap(lottery => lottery.permit ?? [])} />}
    </Section>
  );
}
