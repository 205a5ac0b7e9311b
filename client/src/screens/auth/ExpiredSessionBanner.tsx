import lockIcon from "@iconify-icons/mdi/lock-outline";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { useSession } from "@/hooks/useSession";

export function ExpiredSessionBanner(): ReactNode {
  const session = useSession();
  if (session.status !== "signedOut" || !session.isExpired) return null;
  return (
    <Banner
      icon={lockIcon}
      message="You were signed out. Sign in again, and any unsent changes will go out."
    />
  );
}
