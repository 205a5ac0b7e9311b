import showIcon from "@iconify-icons/mdi/message-text-outline";
import pinIcon from "@iconify-icons/mdi/pin";
import unpinIcon from "@iconify-icons/mdi/pin-off-outline";
import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { Touchable } from "@/components/controls/Touchable";
import { Dialog } from "@/components/dialogs/Dialog";
import { Icon } from "@/components/images/Icon";
import { ActionList } from "@/components/lists/ActionList";
import { LinkedText } from "@/components/text/LinkedText";
import { Text } from "@/components/text/Text";
import { getMemberName } from "@/core/members";
import { sizes, spacing } from "@/core/theme";
import { useProfile } from "@/hooks/useSession";
import { useSync } from "@/hooks/useSync";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { useTripField } from "@/hooks/useTrips";
import { listBlockedMemberIds } from "./senders";

// The bar does not scroll away, so it must leave room for the messages.
const MAX_TEXT_SCALE = 1.5;

interface PinnedBarProps {
  tripId: string;
  members: readonly Member[];
  onShowMessage(messageId: string): void;
}

/** The start of the pinned message. A tap shows all of it, which needs no signal. */
export function PinnedBar({ tripId, members, onShowMessage }: PinnedBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const sync = useSync();
  const { blockedUsers } = useProfile();
  const message = useTripField(tripId, "pinnedMessages")?.[0]?.message;
  const [openedId, setOpenedId] = useState<string | null>(null);
  if (!message || listBlockedMemberIds(members, blockedUsers).includes(message.senderId)) {
    return null;
  }
  const { id: messageId, senderId, text } = message;
  const closeDialog = (): void => setOpenedId(null);

  function showMessage(): void {
    closeDialog();
    onShowMessage(messageId);
  }

  function unpinMessage(): void {
    closeDialog();
    sync.submit({ type: "message.pin", tripId, messageId, isPinned: false });
  }

  return (
    <>
      <Touchable
        aria-label={`Pinned message: ${text}`}
        onPress={() => setOpenedId(messageId)}
        style={styles.bar}
      >
        <Icon icon={pinIcon} size={18} color={colors.accent} />
        <Text
          variant="small"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      </Touchable>
      {openedId === messageId && (
        <Dialog title="Pinned message" dismissLabel="Close" onDismiss={closeDialog}>
          <Text variant="small" color="quiet">
            From {getMemberName(members, senderId)}
          </Text>
          <Text selectable>
            <LinkedText text={text} />
          </Text>
          <ActionList
            actions={[
              { label: "Show in chat", icon: showIcon, onPress: showMessage },
              { label: "Unpin for everyone", icon: unpinIcon, onPress: unpinMessage },
            ]}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  text: { flex: 1 },
}));
