import { formatDay } from "@trailmuster/contract/dates";
import { getPermitHeading } from "@trailmuster/contract/permitNames";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/text/Text";
import { listSharedDates } from "@/core/applicants";
import { formatNameList } from "@/core/nameList";
import { spacing } from "@/core/theme";
import type { CrewLottery } from "../crewLotteries";
import { SharedDateDot } from "./EntryCell";

const MAX_HINT_COUNT = 5;

/** Explains the grid's dots. */
export function SharedDateHints({
  lotteries,
  nowMs,
}: {
  lotteries: readonly CrewLottery[];
  nowMs: number;
}): ReactNode {
  const hints = lotteries.flatMap(({ link, applicants }) =>
    listSharedDates(applicants).map(shared => ({ ...shared, link })),
  );
  if (hints.length === 0) return null;
  const omittedCount = hints.length - MAX_HINT_COUNT;
  return (
    <View style={styles.hints}>
      {hints.slice(0, MAX_HINT_COUNT).map(({ link, date, applicants }) => (
        <View key={`${link.permitId}/${date}`} style={styles.hint}>
          <SharedDateDot />
          <Text variant="small" style={styles.text}>
            {getPermitHeading(link.permitName)}:{" "}
            {formatNameList(applicants.map(({ name }) => name))}{" "}
            {applicants.length === 2 ? "both" : "all"} asked for {formatDay(date, nowMs)}.
          </Text>
        </View>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="quiet">
          And {formatCount(omittedCount, "more shared date")}. Open a permit to see everyone's
          dates.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: spacing.xs },
  hint: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
