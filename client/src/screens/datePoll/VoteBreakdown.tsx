import { DATE_ANSWERS, type DateAnswer } from "@trailmuster/contract/datePolls";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/text/Text";
import { DATE_ANSWER_LABELS, type OptionTally } from "@/core/datePoll";
import { type ColorName, radii, spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";

const ANSWER_COLORS: Record<DateAnswer, ColorName> = {
  yes: "success",
  ifNeeded: "warning",
  no: "quiet",
};

interface VoteBreakdownProps {
  voters: OptionTally["voters"];
  names: ReadonlyMap<string, string>;
}

export function VoteBreakdown({ voters, names }: VoteBreakdownProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const answers = DATE_ANSWERS.filter(answer => voters[answer].length > 0);
  const listNames = (group: keyof typeof voters): string =>
    voters[group].map(({ id }) => names.get(id)).join(", ");
  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {answers.map(answer => (
          <View
            key={answer}
            style={{ flex: voters[answer].length, backgroundColor: colors[ANSWER_COLORS[answer]] }}
          />
        ))}
        {voters.unanswered.length > 0 && <View style={{ flex: voters.unanswered.length }} />}
      </View>
      {answers.map(answer => (
        <Text key={answer} variant="small">
          <Text variant="small" weight="semibold" color={ANSWER_COLORS[answer]}>
            {DATE_ANSWER_LABELS[answer]} ({voters[answer].length}):
          </Text>{" "}
          {listNames(answer)}
        </Text>
      ))}
      {voters.unanswered.length > 0 && (
        <Text variant="small" color="quiet">
          No answer yet: {listNames("unanswered")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  breakdown: { gap: 2 },
  bar: {
    height: 6,
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
}));
