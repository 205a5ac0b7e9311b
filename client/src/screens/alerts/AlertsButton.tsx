import inboxIcon from "@iconify-icons/mdi/inbox-outline";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { UnreadBadge } from "@/components/feedback/Badge";
import { isNewEntry, listInboxEntries } from "@/core/inboxEntries";
import { useAlerts } from "@/hooks/useAlerts";
import { useSeenAlerts } from "./useSeenAlerts";

export function AlertsButton(): ReactNode {
  const navigation = useNavigation();
  const { inbox, refetch } = useAlerts();
  const { seenAt } = useSeenAlerts(inbox);
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  const unseenCount =
    inbox && seenAt !== undefined
      ? listInboxEntries(inbox).filter(entry => isNewEntry(entry, seenAt)).length
      : 0;
  return (
    <View>
      <IconButton
        icon={inboxIcon}
        label={unseenCount > 0 ? `Alerts, ${unseenCount} new` : "Alerts"}
        onPress={() => navigation.navigate("Alerts")}
      />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={unseenCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
