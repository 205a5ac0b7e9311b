import infoIcon from "@iconify-icons/mdi/information-outline";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/components/feedback/Banner";
import { Gallery } from "@/components/images/Gallery";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { LocationMap } from "@/components/map/LocationMap";
import { Text } from "@/components/text/Text";
import { getCoordinates } from "@/core/coordinates";
import { joinDetails } from "@/core/joinDetails";
import { useApi } from "@/hooks/useApi";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSync } from "@/hooks/useSync";
import { fetchLotterySchedule } from "@/services/api/permits";
import { isPermitDetail, type SavedPermit } from "@/sync/permits/savedPermits";
import { RequestBanner } from "../RequestStatus";
import { isFailing, type PermitRequest, usePermitRequest } from "../usePermitRequest";
import { ImportantDates } from "./ImportantDates";
import { LotteryCard } from "./LotteryCard";
import { BookingActions, PermitActions } from "./PermitActions";
import { TextSection } from "./TextSection";
import { WatchedWindows } from "./WatchedWindows";

interface PermitContentProps {
  permit: SavedPermit;
  detailRequest: PermitRequest;
}

export function PermitContent({ permit, detailRequest }: PermitContentProps): ReactNode {
  const api = useApi();
  const { saveLotterySchedule } = useSync();
  const scheduleRequest = usePermitRequest({
    queryKey: ["lotterySchedule", permit.id],
    fetchData: options => fetchLotterySchedule(api, permit.id, options),
    saveData: schedule => saveLotterySchedule(permit.id, schedule),
  });
  // When both requests fail there is one error, in the lottery card, and its Retry repeats both.
  const refetchPermit = (): Promise<unknown> =>
    Promise.all([scheduleRequest.refetch(), detailRequest.refetch()]);
  const refreshControl = useRefreshControl(refetchPermit);
  const detail = isPermitDetail(permit) ? permit : undefined;
  const coordinates = getCoordinates(permit);
  return (
    <ScrollContent hero={<Gallery permits={[permit]} />} refreshControl={refreshControl}>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {permit.name}
        </Text>
        <Text variant="small" color="quiet">
          {joinDetails([permit.facilityName, permit.state])}
        </Text>
        <Text selectable variant="caption" color="quiet">
          {permit.id}
        </Text>
      </View>
      {detail?.retired && (
        <Banner
          icon={infoIcon}
          message="Recreation.gov no longer offers this permit. Search its name for a replacement."
        />
      )}
      <PermitActions permit={permit} />
      <LotteryCard permit={permit} request={{ ...scheduleRequest, refetch: refetchPermit }} />
      <WatchedWindows permit={permit} />
      <BookingActions bookingUrl={permit.bookingUrl} />
      {!isFailing(scheduleRequest) && <RequestBanner request={detailRequest} />}
      <TextSection title="About" text={permit.description} />
      {detail && <TextSection title="Lottery rules" text={detail.lotteryRules} />}
      {detail && <ImportantDates rows={detail.importantDates} />}
      {coordinates && (
        <Section title="Location">
          <LocationMap {...coordinates} label={permit.name} />
        </Section>
      )}
    </ScrollContent>
  );
}
