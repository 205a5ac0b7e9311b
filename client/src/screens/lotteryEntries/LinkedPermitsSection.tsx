import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import { useNavigation } from "@react-navigation/native";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import type { ReactNode } from "react";
import { PendingMark } from "@/components/feedback/PendingMark";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { LotteryBadge } from "@/components/permits/LotteryBadge";
import { type Applicant, listApplicants } from "@/core/applicants";
import { useNow } from "@/hooks/useNow";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useTripField } from "@/hooks/useTrips";
import { summarizeEntries, summarizeWinners } from "./entrySummary";
import { WatchOffer } from "./WatchOffer";

interface LinkedPermitRowProps {
  link: TripPermit;
  applicants: readonly Applicant[];
  isPending: boolean;
}

function LinkedPermitRow({ link, applicants, isPending }: LinkedPermitRowProps): ReactNode {
  const { tripId, permitId, permitName } = link;
  const navigation = useNavigation();
  const nowMs = useNow();
  const permit = useSavedPermits().get(permitId);
  const summary = summarizeEntries(applicants, permit?.windows ?? [], nowMs);
  const winners = summarizeWinners(applicants);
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
            applicants={listApplicants(members, entries, link.permitId)}
            isPending={pendingIds?.has(link.permitId) ?? false}
          />
        ))}
      </CardList>
    </Section>
  );
}
