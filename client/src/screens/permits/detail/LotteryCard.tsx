import { hasDailyLottery } from "@trailmuster/contract/dailyLottery";
import { findLastOpenedWindow, type LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/layout/Card";
import { LotteryBadge } from "@/components/permits/LotteryBadge";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { describeScheduleAge, formatDeviceTime } from "@/core/lotteryText";
import { spacing } from "@/core/theme";
import { useLotteryStatus } from "@/hooks/useLotteryStatus";
import { formatUpdatedTime } from "../formatUpdatedTime";
import { RequestBanner } from "../RequestStatus";
import { isFailing, type PermitRequest } from "../usePermitRequest";
import { LotteryTimeline } from "./LotteryTimeline";
import { findFollowingWindow } from "./schedule";

interface ScheduleProps {
  windows: LotteryWindow[];
  nowMs: number;
}

function CurrentSchedule({
  current,
  windows,
  nowMs,
}: ScheduleProps & { current: LotteryWindow }): ReactNode {
  const following = findFollowingWindow(windows, current);
  return (
    <>
      {current.name ? (
        <Text variant="small" weight="medium">
          {current.name}
        </Text>
      ) : null}
      <LotteryTimeline window={current} nowMs={nowMs} />
      {following && (
        <Text variant="small" color="quiet">
          Another lottery{following.name && `, ${following.name},`} runs from{" "}
          {formatDeviceTime(following.opensAt, nowMs)} to{" "}
          {formatDeviceTime(following.closesAt, nowMs)}.
        </Text>
      )}
      {hasDailyLottery(windows) && (
        <Text variant="small" color="quiet">
          This permit has a daily lottery. If you watch it, you get one alert for it in 30 days, not
          one every day.
        </Text>
      )}
    </>
  );
}

function EmptySchedule({ windows, nowMs }: ScheduleProps): ReactNode {
  const lastWindow = findLastOpenedWindow(windows, nowMs);
  return (
    <>
      <Text variant="small" color="quiet">
        No upcoming dates are posted. The booking site says how to get this permit, and watchers get
        an alert if a lottery opens.
      </Text>
      {lastWindow && (
        <View>
          <Text role="heading" aria-level={3} variant="small" weight="semibold">
            Last lottery{lastWindow.name && `: ${lastWindow.name}`}
          </Text>
          <LotteryTimeline window={lastWindow} nowMs={nowMs} />
        </View>
      )}
    </>
  );
}

/** `request` is the live check of the schedule, whose result is saved into `permit`. */
export function LotteryCard({
  permit,
  request,
}: {
  permit: Permit;
  request: PermitRequest;
}): ReactNode {
  const { status, nowMs } = useLotteryStatus(permit.windows);
  const windows = permit.windows ?? [];
  // A failed check never reads as "No lottery info": dates may have been posted since the last one.
  const hasNoLottery = status.kind === "none" && !isFailing(request);
  const hasBadge = "window" in status || hasNoLottery || request.state === "offline";
  const updatedText = permit.windows && formatUpdatedTime([permit], nowMs);
  const freshnessTexts =
    request.state === "loading"
      ? ["Checking for dates…", describeScheduleAge(status, permit.windowsFetchedAt, nowMs)]
      : [updatedText];
  return (
    <Card padded role="region" aria-label="Lottery">
      <View style={styles.header}>
        <Text role="heading" aria-level={2} weight="semibold">
          Lottery
        </Text>
        {hasBadge && <LotteryBadge windows={permit.windows} />}
      </View>
      <RequestBanner request={request} />
      {"window" in status && (
        <CurrentSchedule current={status.window} windows={windows} nowMs={nowMs} />
      )}
      {hasNoLottery && <EmptySchedule windows={windows} nowMs={nowMs} />}
      <Text variant="caption" color="quiet">
        {joinDetails([...freshnessTexts, "Data source: Recreation.gov"])}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
