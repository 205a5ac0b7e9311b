import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import { useNavigation } from "@react-navigation/native";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import type { ReactNode } from "react";
import { CardList } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { LotteryBadge } from "@/components/LotteryBadge";
import { PendingMark } from "@/components/PendingMark";
import { Section } from "@/components/Section";
import { type CrewEntry, listCrewEntries } from "@/core/crewEntries";
import { useNow } from "@/hooks/useNow";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useTripField } from "@/hooks/useTrips";
import { summarizeEntries, summarizeWinners } from "./entrySummary";
import { WatchOffer } from "./WatchOffer";

interface LinkedPermitRowProps {
  link: TripPermit;
  crewEntries: readonly CrewEntry[];
  isPending: boolean;
}

function LinkedPermitRow({ link, crewEntries, isPending }: LinkedPermitRowProps): ReactNode {
  const { tripId, permitId, permitName } = link;
  const navigation = useNavigation();
  const nowMs = useNow();
  const permit = useSavedPermits().get(permitId);
  const summary = summarizeEntries(crewEntries, permit?.windows ?? [], nowMs);
  const winners = summarizeWinners(crewEntries);
  return (
    <>
      <ListRow
        title={permitName}
        subtitle={summary ?? permit?.facilityName}
        badge={winners ? { label: winners, tint: "green" } : undefined}
        onPress={() => navigation.navigate("TripPermit", { tripId, permitId })}
      >
        {permit && !summary && <LotteryBadge windows={permit.windows} />}
        {isPending && <PendingMark />}
      </ListRow>
      {permit && !winners && <WatchOffer permit={permit} />}
    </>
  );
}

export function LinkedPermitsSection({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  const links = useTripField(tripId, "permits") ?? [];
  const members = useTripField(tripId, "members") ?? [];
  const entries = useTripField(tripId, "entries") ?? [];
  const pendingIds = useTripField(tripId, "pendingIds");
  return (
    <Section
      title="Permits"
      action={{
        label: "Link Permit",
        onPress: () => navigation.navigate("LinkPermit", { tripId }),
      }}
    >
      <CardList>
        {links.length === 0 && (
          <ListRow
            leading={<IconTile icon={ticketIcon} />}
            title="No permits linked"
            subtitle="Link one to follow its lottery as a crew."
          />
        )}
        {links.map(link => (
          <LinkedPermitRow
            key={link.permitId}
            link={link}
            crewEntries={listCrewEntries(members, entries, link.permitId)}
            isPending={pendingIds?.has(link.permitId) ?? false}
          />
        ))}
      </CardList>
    </Section>
  );
}
