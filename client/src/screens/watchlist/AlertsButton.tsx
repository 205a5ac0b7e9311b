import inboxIcon from "@iconify-icons/mdi/inbox-outline";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { UnreadBadge } from "@/components/feedback/Badge";
import { useAlerts } from "@/hooks/useAlerts";
import { isUnseen, useSeenAlerts } from "./useSeenAlerts";

export function AlertsButton(): ReactNode {
  const navigation = useNavigation();
  const { alerts = [], refetch } = useAlerts();
  const { seenAt } = useSeenAlerts();
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  const unseenCount = alerts.filter(alert => isUnseen(alert, seenAt)).length;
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
