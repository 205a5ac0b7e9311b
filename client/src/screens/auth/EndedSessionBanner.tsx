import lockIcon from "@iconify-icons/mdi/lock-outline";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { useSession } from "@/hooks/useSession";
import type { EndReason } from "@/sync/session";

const MESSAGES: Record<EndReason, string> = {
  ended: "You were signed out. Sign in again, and any unsent changes will go out.",
  unknown: "You were signed out.",
  accountDeleted: "Your account was deleted.",
  accountSuspended: "Your account was suspended. The terms of use, below, say how to reach us.",
};

export function EndedSessionBanner(): ReactNode {
  const session = useSession();
  if (session.status !== "signedOut" || !session.endReason) return null;
  return <Banner icon={lockIcon} message={MESSAGES[session.endReason]} />;
}
