import peopleIcon from "@iconify-icons/mdi/account-multiple";
import markerIcon from "@iconify-icons/mdi/map-marker";
import { formatWeekdayRange } from "@trailmuster/contract/dates";
import { LINK_PAGE_TEXTS } from "@trailmuster/contract/groupLinks";
import type { Rsvp } from "@trailmuster/contract/members";
import {
  formatHeadcount,
  formatTypeAndLength,
  type TripPreview,
} from "@trailmuster/contract/tripPreview";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useNow } from "@/hooks/useNow";
import { AuthHeading } from "../auth/AuthHeading";

interface LinkInvitationProps extends PropsWithChildren {
  preview: TripPreview;
  /** The answer that is being sent. */
  pendingRsvp?: Rsvp;
  onAnswer(rsvp: Rsvp): void;
}

/** The app's version of the server's page for a group link. `children` go above the answers. */
export function LinkInvitation({
  preview,
  pendingRsvp,
  onAnswer,
  children,
}: LinkInvitationProps): ReactNode {
  const nowMs = useNow();
  const [hasDeclined, setHasDeclined] = useState(false);
  const { icon, tint } = TRIP_TYPE_DETAILS[preview.type];
  const isPending = pendingRsvp !== undefined;

  if (hasDeclined) {
    return (
      <>
        <AuthHeading
          title={LINK_PAGE_TEXTS.declinedTitle}
          message={LINK_PAGE_TEXTS.describeDecline(preview.organizerName)}
        />
        <Button
          variant="outlined"
          label={LINK_PAGE_TEXTS.changeAnswer}
          onPress={() => setHasDeclined(false)}
        />
      </>
    );
  }
  return (
    <>
      <View>
        <Text color="quiet">{preview.organizerName} invites you to</Text>
        <Text role="heading" variant="display">
          {preview.tripName}
        </Text>
      </View>
      <CardList>
        <ListRow
          leading={<IconTile icon={icon} tint={tint} />}
          title={formatTypeAndLength(preview)}
          subtitle={formatWeekdayRange(preview, nowMs)}
        />
        {preview.locationText !== "" && (
          <ListRow leading={<IconTile icon={markerIcon} />} title={preview.locationText} />
        )}
        <ListRow leading={<IconTile icon={peopleIcon} />} title={formatHeadcount(preview)} />
      </CardList>
      {children}
      {(["going", "maybe"] as const).map(rsvp => (
        <Button
          key={rsvp}
          variant={rsvp === "going" ? "primary" : "outlined"}
          label={LINK_PAGE_TEXTS[rsvp]}
          loading={pendingRsvp === rsvp}
          disabled={isPending}
          onPress={() => onAnswer(rsvp)}
        />
      ))}
      <Button
        variant="text"
        label={LINK_PAGE_TEXTS.decline}
        disabled={isPending}
        onPress={() => setHasDeclined(true)}
      />
    </>
  );
}
