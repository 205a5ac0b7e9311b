import unwatchIcon from "@iconify-icons/mdi/bell-off-outline";
import watchIcon from "@iconify-icons/mdi/bell-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import openIcon from "@iconify-icons/mdi/open-in-new";
import type { Permit } from "@trailmuster/contract/permits";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { spacing } from "@/core/theme";
import { useBookingSite } from "@/hooks/useBookingSite";
import { useCopyText } from "@/hooks/useCopyText";
import { useSync } from "@/hooks/useSync";
import { useWatchPermits } from "@/hooks/useWatchPermits";
import { LinkToTripDialog } from "./LinkToTripDialog";

export function PermitActions({ permit }: { permit: Permit }): ReactNode {
  const { submit } = useSync();
  const { isWatched, watchPermits } = useWatchPermits();
  const [isLinking, setIsLinking] = useState(false);
  return (
    <View style={styles.actions}>
      {isWatched(permit.id) ? (
        <Button
          variant="outlined"
          icon={unwatchIcon}
          label="Unwatch"
          onPress={() => submit({ type: "watch.remove", permitId: permit.id })}
          style={styles.action}
        />
      ) : (
        <Button
          icon={watchIcon}
          label="Watch"
          onPress={() => watchPermits([permit])}
          style={styles.action}
        />
      )}
      <Button
        variant="outlined"
        label="Link to Trip"
        onPress={() => setIsLinking(true)}
        style={styles.action}
      />
      {isLinking && <LinkToTripDialog permit={permit} onDismiss={() => setIsLinking(false)} />}
    </View>
  );
}

export function BookingActions({ bookingUrl }: { bookingUrl: string }): ReactNode {
  const openBookingSite = useBookingSite();
  const copyText = useCopyText();
  return (
    <View style={styles.booking}>
      <Button
        variant="outlined"
        icon={openIcon}
        label="Open Booking Site"
        onPress={() => openBookingSite(bookingUrl)}
        style={styles.bookingButton}
      />
      {/* Always offered, because the in-app browser does not report a page that failed to load. */}
      <IconButton
        icon={copyIcon}
        label="Copy booking link"
        onPress={() => copyText(bookingUrl, "Link copied")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1, minWidth: 132 },
  booking: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bookingButton: { flex: 1 },
});
