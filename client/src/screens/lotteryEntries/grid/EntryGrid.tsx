import type { Member } from "@trailmuster/contract/members";
import { getPermitHeading } from "@trailmuster/contract/permitNames";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { listLotteryMembers } from "@/core/applicants";
import { getMemberNames } from "@/core/members";
import { sizes, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useIsWide } from "@/hooks/useIsWide";
import { createStyles } from "@/hooks/useTheme";
import type { CrewLottery, LotterySources } from "../crewLotteries";
import { ApplyCell, EntryCell } from "./EntryCell";
import { buildGridCells } from "./gridCells";

// The names stay in place while the permits scroll, so both sides need the same fixed heights.
const ROW_HEIGHT = 57;
const MIN_COLUMN_WIDTH = 72;
const MIN_WIDTH_FOR_AVATARS = 360;

interface EntryGridProps {
  lotteries: readonly CrewLottery[];
  sources: LotterySources;
  nowMs: number;
  onApply(permitId: string): void;
  onEditOwn(permitId: string): void;
  /** Its identity must be stable, or every cell renders on each change. */
  onOpenPermit(permitId: string): void;
}

/** People by permits, with the reader first. */
export function EntryGrid({
  lotteries,
  sources: { members, entries, actor },
  nowMs,
  onApply,
  onEditOwn,
  onOpenPermit,
}: EntryGridProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isWide = useIsWide();
  const scale = Math.max(fontScale, 1);
  const headingSize = { height: sizes.touchTarget * scale };
  const rowStyle = [styles.row, { height: ROW_HEIGHT * scale }];
  const names = getMemberNames(members);
  const isOwn = (member: Member): boolean => member.id === actor.memberId;
  const getName = (member: Member): string | undefined =>
    isOwn(member) ? "You" : names.get(member.id);
  const people = listLotteryMembers(members, entries).sort(
    (a, b) => Number(isOwn(b)) - Number(isOwn(a)),
  );

  function renderColumn(lottery: CrewLottery): ReactNode {
    const { permitId, permitName } = lottery.link;
    const heading = getPermitHeading(permitName);
    const cells = buildGridCells(lottery, nowMs);

    function renderCell(member: Member): ReactNode {
      const cell = cells.get(member.id);
      const headings = `${getName(member)}, ${heading}`;
      if (cell)
        return (
          <EntryCell
            {...cell}
            permitId={permitId}
            headings={headings}
            onPress={isOwn(member) ? onEditOwn : onOpenPermit}
          />
        );
      if (isOwn(member))
        return <ApplyCell permitId={permitId} headings={heading} onPress={onApply} />;
      return (
        <Text role="img" aria-label={`${headings}: no entry`} color="quiet" style={styles.centered}>
          –
        </Text>
      );
    }

    return (
      <View key={permitId} style={[styles.column, { width: MIN_COLUMN_WIDTH * scale }]}>
        <Touchable onPress={() => onOpenPermit(permitId)} style={[styles.heading, headingSize]}>
          <Text
            variant="caption"
            weight="semibold"
            color="quiet"
            // On two lines, a long word would break in the middle.
            numberOfLines={heading.includes(" ") ? 2 : 1}
            style={styles.centered}
          >
            {heading}
          </Text>
        </Touchable>
        {people.map(member => (
          <View key={member.id} style={[rowStyle, lottery === lotteries.at(-1) && styles.lastCell]}>
            {renderCell(member)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Card style={styles.grid}>
      <View style={isTextLarge && !isWide ? styles.wideNames : styles.names}>
        <View style={headingSize} />
        {people.map(member => (
          <View key={member.id} aria-hidden style={[rowStyle, styles.person]}>
            {width >= MIN_WIDTH_FOR_AVATARS * scale && <Avatar person={member} size={24} />}
            <Text variant="small" weight="medium" numberOfLines={1} style={styles.name}>
              {getName(member)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.columns}>
        {lotteries.map(renderColumn)}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: "row" },
  names: { maxWidth: "32%" },
  wideNames: { maxWidth: "44%" },
  person: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1, minWidth: 0 },
  columns: { flexGrow: 1 },
  lastCell: { paddingRight: 3 },
  column: { flexGrow: 1 },
  heading: { justifyContent: "center", paddingHorizontal: 2, outlineOffset: -2 },
  row: { justifyContent: "center", borderTopWidth: 1, borderColor: colors.line },
  centered: { textAlign: "center" },
}));
