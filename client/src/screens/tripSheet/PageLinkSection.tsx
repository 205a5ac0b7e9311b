import copyIcon from "@iconify-icons/mdi/content-copy";
import offIcon from "@iconify-icons/mdi/link-off";
import openIcon from "@iconify-icons/mdi/open-in-new";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { SAFETY_LINK_VALIDITY_DAYS, type SafetyLink } from "@trailmuster/contract/safety";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { FieldError } from "@/components/forms/FieldError";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useCopyText } from "@/hooks/useCopyText";
import { useShareText } from "@/hooks/useShareText";
import { useSyncStatus } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { createSafetyLink, fetchSafetyLink, revokeSafetyLink } from "@/services/api/safety";
import { openInBrowser } from "@/services/device/browser";

const COPY_CONFIRMATION = "Link copied";

interface LinkMenuProps {
  tripId: string;
  url: string;
  onRevoked(): void;
}

function LinkMenu({ tripId, url, onRevoked }: LinkMenuProps): ReactNode {
  const api = useApi();
  const copyText = useCopyText();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: () => revokeSafetyLink(api, tripId),
    onSuccess: onRevoked,
  });
  const openPage = (): Promise<void> =>
    openInBrowser(url).catch(() =>
      showToast({ message: "Couldn't open it. Copy the link instead." }),
    );
  return (
    <>
      <OverflowMenu
        label="Link options"
        actions={[
          { label: "View or print", icon: openIcon, onPress: openPage },
          { label: "Copy link", icon: copyIcon, onPress: () => copyText(url, COPY_CONFIRMATION) },
          {
            label: "Turn off",
            icon: offIcon,
            destructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Turn off your link?"
          message="Whoever has it can no longer open the page, or see that you're out. The rest of the crew's links keep working."
          confirmLabel="Turn off"
          destructive
          request={revocation}
          onConfirm={() => revocation.mutate()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PageLinkSection({ trip }: { trip: Trip }): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const shareText = useShareText();
  const { isOnline } = useSyncStatus();
  const queryKey = ["safetyLink", trip.id];
  const { data: link } = useQuery({
    queryKey,
    queryFn: () => fetchSafetyLink(api, trip.id),
    enabled: isOnline,
    meta: { isAccountData: true },
  });

  function shareLink({ url }: SafetyLink): void {
    shareText(
      `Our trip sheet for "${trip.name}". This page stays current:\n${url}`,
      COPY_CONFIRMATION,
    );
  }

  const creation = useMutation({
    mutationFn: () => createSafetyLink(api, trip.id),
    onSuccess(createdLink) {
      queryClient.setQueryData(queryKey, createdLink);
      shareLink(createdLink);
    },
  });

  return (
    <Section title="Send a page that stays current">
      <Card padded>
        <Text variant="small" color="quiet">
          It needs no sign-in, prints well and shows when you're out. It leaves out notes, gear and
          guests' names.
        </Text>
        <View style={styles.actions}>
          <Button
            icon={shareIcon}
            label="Share my link"
            loading={creation.isPending}
            onPress={() => (link ? shareLink(link) : creation.mutate())}
            style={styles.share}
          />
          {link && (
            <LinkMenu
              tripId={trip.id}
              url={link.url}
              onRevoked={() => queryClient.setQueryData(queryKey, null)}
            />
          )}
        </View>
        <FieldError message={creation.error && getErrorMessage(creation.error)} />
        {link && (
          <Text variant="caption" color="quiet">
            Your link is on, and anyone who has it can read the page. It ends if you leave the trip,
            or {SAFETY_LINK_VALIDITY_DAYS} days after it.
          </Text>
        )}
        {!isOnline && (
          <Text variant="caption" color="quiet">
            {link
              ? "The page lacks any change that you haven't sent yet."
              : "This needs a connection."}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  share: { flex: 1 },
});
