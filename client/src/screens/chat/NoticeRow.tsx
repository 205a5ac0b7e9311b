import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import type { ChatRow } from "./chatRows";
import { DaySeparator } from "./DaySeparator";

interface NoticeRowProps {
  type: Exclude<ChatRow["type"], "message">;
  rowKey: string;
  text: string;
  sentAt: string;
  startsDay: boolean;
  nowMs: number;
  onExpand(rowKey: string): void;
}

/** A centered row between the messages: a quiet line, a folded run or the unread line. */
export const NoticeRow = memo(function NoticeRow(props: NoticeRowProps): ReactNode {
  const { type, text } = props;
  const styles = useStyles();
  const isAccented = type === "unread" || type === "foldedLines";
  const label = (
    <Text
      variant="caption"
      weight={isAccented ? "semibold" : "regular"}
      color={isAccented ? "accent" : "quiet"}
      style={styles.text}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.row}>
      {props.startsDay && <DaySeparator sentAt={props.sentAt} nowMs={props.nowMs} />}
      {type === "foldedLines" && (
        <Touchable onPress={() => props.onExpand(props.rowKey)} style={styles.foldButton}>
          {label}
        </Touchable>
      )}
      {type === "unread" && (
        <View style={styles.unread}>
          <View style={styles.rule} />
          {label}
          <View style={styles.rule} />
        </View>
      )}
      {!isAccented && <View style={styles.line}>{label}</View>}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  text: { textAlign: "center" },
  line: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  foldButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
