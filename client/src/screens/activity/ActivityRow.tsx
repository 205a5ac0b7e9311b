import copyIcon from "@iconify-icons/mdi/content-copy";
import { type Activity, getActionDefinition } from "@trailmuster/contract/activity";
import { formatTime, formatTimestamp } from "@trailmuster/contract/dates";
import type { Member } from "@trailmuster/contract/members";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Badge } from "@/components/feedback/Badge";
import { Avatar } from "@/components/images/Avatar";
import { Decoration } from "@/components/images/Decoration";
import { CardSegment } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { describeActivity } from "@/core/activityText";
import { centeredColumn, radii, spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import { createStyles } from "@/hooks/useTheme";
import { findSender } from "@/screens/chat/senders";

interface ActivityRowProps {
  activity: Activity;
  isNew: boolean;
  /** Set on the first row of a section. */
  sectionTitle: string | undefined;
  endsSection: boolean;
  members: readonly Member[];
  ownMemberId: string;
  nowMs: number;
}

function CopyableText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <>
      <Text variant="small" selectable style={styles.copyableText}>
        {text}
      </Text>
      <Button
        variant="text"
        compact
        icon={copyIcon}
        label="Copy"
        onPress={() => copyText(text)}
        style={styles.copyButton}
      />
    </>
  );
}

export const ActivityRow = memo(function ActivityRow(props: ActivityRowProps): ReactNode {
  const { activity, isNew, sectionTitle, endsSection, members, ownMemberId, nowMs } = props;
  const styles = useStyles();
  const { action, actorId } = activity;
  const copyableText = action && getActionDefinition(action).getCopyableText?.(action);
  const createdMs = Date.parse(activity.createdAt);
  return (
    <View style={styles.container}>
      {sectionTitle && (
        <View style={styles.title}>
          <Section title={sectionTitle} />
        </View>
      )}
      <CardSegment
        role="article"
        isFirst={sectionTitle !== undefined}
        isLast={endsSection}
        style={styles.row}
      >
        <Decoration>
          <View aria-hidden>
            <Avatar person={findSender(members, { senderId: actorId })} />
          </View>
        </Decoration>
        <View style={styles.texts}>
          <Text weight={isNew ? "medium" : "regular"}>
            {describeActivity(activity, { members, memberId: ownMemberId, nowMs })}
          </Text>
          <View style={styles.footer}>
            {isNew && <Badge label="New" tint="blue" />}
            <Text variant="caption" color="quiet">
              {isNew ? formatTimestamp(createdMs, nowMs) : formatTime(createdMs)}
            </Text>
          </View>
          {copyableText ? <CopyableText text={copyableText} /> : null}
        </View>
      </CardSegment>
    </View>
  );
});

const useStyles = createStyles(({ tints }) => ({
  container: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
  },
  title: { paddingTop: spacing.md },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  copyableText: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tints.neutral.background,
  },
  copyButton: { alignSelf: "flex-start" },
}));
