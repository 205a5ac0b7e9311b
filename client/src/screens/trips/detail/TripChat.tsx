import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { ChatTab } from "@/screens/chat/ChatTab";

/** The chat, which marks messages as read only while its screen or tab is focused. */
export function TripChat({ tripId }: { tripId: string }): ReactNode {
  return <ChatTab tripId={tripId} isVisible={useIsFocused()} />;
}

export const TripChatPane = memo(function TripChatPane({ tripId }: { tripId: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Chat" style={styles.pane}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} weight="semibold">
          Chat
        </Text>
      </View>
      <TripChat tripId={tripId} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  pane: {
    width: "37%",
    minWidth: 320,
    maxWidth: 480,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  header: {
    minHeight: 60,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
