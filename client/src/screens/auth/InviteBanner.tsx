import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import { useLinkingURL } from "expo-linking";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";

const INVITE_LINK = /\/join\/\w/;

export function InviteBanner(): ReactNode {
  const url = useLinkingURL();
  if (!url || !INVITE_LINK.test(url)) return null;
  return (
    <Banner
      icon={ticketIcon}
      tint="blue"
      message="You're invited to a trip. Sign in to see the invite."
    />
  );
}
